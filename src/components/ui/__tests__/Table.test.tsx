import { render, screen, userEvent } from '@testing-library/react-native';
import { Pane } from '../../frame/Pane';
import { tableRows } from '../Table';

const ITEMS = [1, 2, 3];
const COLUMNS = [{ title: 'Number', cell: String }];

function table(props = {}) {
  return <Pane rows={tableRows({ columns: COLUMNS, items: ITEMS, describe: String, ...props })} />;
}

it('draws a long table’s first rows, and not its last', () => {
  render(table({ items: Array.from({ length: 128 }, (_, index) => index + 1) }));
  expect(screen.getByText('1')).toBeOnTheScreen();
  expect(screen.queryByText('128')).not.toBeOnTheScreen();
});

it('hands a tap the item that its row now shows', async () => {
  const onPress = jest.fn();
  render(table({ onPress }));
  screen.rerender(table({ onPress, items: [4, 5, 6] }));
  await userEvent.press(screen.getByRole('button', { name: '5' }));
  expect(onPress).toHaveBeenCalledWith(5);
});
