import { dialOffset, draggedBpm } from '../dialGeometry';

describe('draggedBpm', () => {
  it('is midway through the range at the top', () => {
    expect(draggedBpm({ x: 0, y: -100 }, 200)).toBe(210);
  });

  it('depends on the angle alone, so a finger farther out turns it more finely', () => {
    expect(draggedBpm(dialOffset(137, 900), 130)).toBe(137);
  });

  it('stays at the end when a finger goes on across the gap', () => {
    expect(draggedBpm({ x: 10, y: 100 }, 398)).toBe(400);
    expect(draggedBpm({ x: -10, y: 100 }, 400)).toBe(400);
  });
});
