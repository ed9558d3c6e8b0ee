import { pitchTicks, timeTicks } from '../ticks';

describe('the axes', () => {
  function labelsInView(min, max, width) {
    const ticks = timeTicks({ min, max }, width);
    return ticks.filter(({ timeMs }) => timeMs >= min && timeMs <= max).map(({ label }) => label);
  }

  it('label half an hour in round minutes', () => {
    expect(labelsInView(0, 1_800_000, 270)).toEqual(['0:00', '10:00', '20:00', '30:00']);
  });

  it('label a close view with just enough decimals', () => {
    expect(labelsInView(754_000, 754_250, 270)).toEqual(['12:34.0', '12:34.1', '12:34.2']);
  });

  it.each([
    [30, ['C4']],
    [70, ['C4', 'G4']],
    [300, ['C4', 'D4', 'E4', 'F4', 'G4', 'A4', 'B4']],
  ])('name as many notes as fit an octave %i points tall', (height, names) => {
    const ticks = pitchTicks({ min: 445, max: 565 }, height, 440);
    expect(ticks.map(({ name }) => name).filter((name) => name.endsWith('4'))).toEqual(names);
  });
});
