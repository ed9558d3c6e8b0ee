import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { receiveLink } from '@/src/services/navigation/incomingLinks';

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

/** Moves the clock alone, so that the next tap is not taken for the second half of a double tap. */
function pause() {
  jest.setSystemTime(Date.now() + 500);
}

export async function tap(element) {
  pause();
  await userEvent.press(element);
  await settle();
}

/** Lets no time pass, and waits for nothing. */
export function tapAtOnce(element) {
  fireEvent.press(element, { nativeEvent: { timestamp: Date.now() } });
}

export async function press(name, role = 'button') {
  await tap(screen.getByRole(role, { name }));
}

export async function pressEach(...names) {
  for (const name of names) await press(name);
}

/** The second tap goes to whatever has that name by then. */
export async function doubleTap(name, nameAfterFirstTap = name) {
  pause();
  await userEvent.press(button(name));
  await userEvent.press(button(nameAfterFirstTap));
  await settle();
}

export async function pressReturn(label) {
  const box = textBox(label);
  fireEvent(box, 'submitEditing', { nativeEvent: { text: box.props.value } });
  await settle();
}

/** Types over what is in a text box, one character at a time. */
export async function keyIn(label, text) {
  for (let length = 1; length <= text.length; length += 1) await type(label, text.slice(0, length));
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

/** `state` is 'active', 'inactive' or 'background'. */
export async function setAppState(state) {
  const { calls, results } = AppState.addEventListener.mock;
  const listening = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  act(() => listening.forEach(([, listener]) => listener(state)));
  await settle();
}

export function leaveApp() {
  return setAppState('background');
}

export async function goBack() {
  act(() => router.back());
  await settle();
}

export async function followLink(path) {
  act(() => receiveLink(path));
  await settle();
}

export async function openSheet(path) {
  act(() => router.navigate(path));
  await settle();
}

/** Drags a slider to one of its whole positions. */
export function slide(name, position) {
  fireEvent(screen.getByRole('adjustable', { name }).children[0], 'valueChange', position);
}

/** Presses a command of the top bar, which may keep it in a menu. */
export async function pressInBar(name) {
  if (!screen.queryByLabelText(name)) await press(/^(More|Share)$/);
  await tap(screen.getByLabelText(name));
}
