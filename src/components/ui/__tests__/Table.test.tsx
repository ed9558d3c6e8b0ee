import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Pane } from '../../frame/Pane';
import { Table } from '../Table';

const ITEMS = [1, 2, 3];
const COLUMNS = [{ title: 'Number', cell: String }];

function table(props = {}) {
  return (
    <Pane>
      <Table columns={COLUMNS} items={ITEMS} describe={String} {...props} />
    </Pane>
  );
}

function scrollRowsTo(top) {
  jest.mocked(View.prototype.measureInWindow).mockImplementation((tell) => tell(0, top, 390, 132));
  fireEvent.scroll(screen.root);
}

it.each([
  ['above', -5000],
  ['below', 5000],
])('does not draw rows far %s the window', (_, top) => {
  render(table());
  scrollRowsTo(top);
  expect(screen.queryByText('2')).not.toBeOnTheScreen();
});

it('shows the latest values in rows that scroll back into view', () => {
  render(table());
  scrollRowsTo(5000);
  screen.rerender(table({ items: [4, 5, 6] }));
  scrollRowsTo(100);
  expect(screen.getByText('5')).toBeOnTheScreen();
});

it('works out no other row again when one is selected', () => {
  const columns = [{ title: 'Number', cell: jest.fn(String) }];
  render(table({ columns, isSelected: () => false }));
  screen.rerender(table({ columns, isSelected: (item) => item === 2 }));
  expect(columns[0].cell).toHaveBeenCalledTimes(ITEMS.length + 1);
});

it('hands a tap the item that its row now shows', () => {
  const onPress = jest.fn();
  render(table({ onPress }));
  screen.rerender(table({ onPress, items: [4, 5, 6] }));
  fireEvent.press(screen.getByRole('button', { name: '5' }));
  expect(onPress).toHaveBeenCalledWith(5);
});
