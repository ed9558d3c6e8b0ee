import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';
import { useColumnsInView } from '../useColumnsInView';

function Strip({ count }) {
  const { indexes, padding, scrollProps } = useColumnsInView(count, 50);
  return (
    <ScrollView {...scrollProps}>
      <Text style={padding}>{`${indexes[0]} to ${indexes.at(-1)}`}</Text>
    </ScrollView>
  );
}

/** Columns 20 to 25 are then in view. */
function renderScrolledStrip() {
  render(<Strip count={64} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent.scroll(screen.root, { nativeEvent: { contentOffset: { x: 1000 } } });
}

it('draws eight columns beyond each edge, and leaves room for the rest', () => {
  renderScrolledStrip();
  expect(screen.getByText('12 to 33')).toHaveStyle({ paddingLeft: 600, paddingRight: 1500 });
});

it('draws every column when too few are left to scroll', () => {
  renderScrolledStrip();
  screen.rerender(<Strip count={5} />);
  expect(screen.getByText('0 to 4')).toHaveStyle({ paddingLeft: 0, paddingRight: 0 });
});
