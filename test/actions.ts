import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

const DRAWING_LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 600, height: 300 } } };

/** Lets promises resolve and `ms` pass, and gives each drawing a size, as a device would. */
export async function settle(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  screen.queryAllByRole('image').forEach((drawing) => fireEvent(drawing, 'layout', DRAWING_LAYOUT));
}

export function button(name) {
  return screen.getByRole('button', { name });
}

export function textBox(label) {
  return screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
}

export async function press(name, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await settle();
}

/** Replaces what is in a text box, as pasting would. */
export async function type(label, text) {
  fireEvent.changeText(textBox(label), text);
  await settle();
}

/** Opens a value's sheet, types, and closes it. */
export async function edit(label, text) {
  await press(label);
  await type(label, text);
  await press('Done');
}

/** Opens a choice's sheet, picks an option, and closes it. */
export async function choose(label, option) {
  await press(label);
  await press(option);
  await press('Done');
}

export async function goBack() {
  act(() => router.back());
  await settle();
}

export async function followLink(url) {
  act(() => router.navigate(url));
  await settle();
}

/** Drags a slider to one of its whole positions. */
export function slide(name, position) {
  fireEvent(screen.getByRole('adjustable', { name }).children[0], 'valueChange', position);
}
