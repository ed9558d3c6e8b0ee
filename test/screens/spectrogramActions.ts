import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { wavFile } from '@/src/dsp/files/writeWav';
import { press, settle } from '../actions';
import { createFakeAudioFiles } from '../audioFiles.fake';
import { launch } from '../launch';
import { tone } from '../signals';

/** Where the picture lies across a drawing of the tests' size. */
export const PLOT = { left: 72, width: 512 };

/** One second. */
export const SAWTOOTH_WAV = wavFile(
  tone(
    220,
    { sampleRate: 44_100, length: 44_100 },
    { partials: Array.from({ length: 90 }, (_, index) => 1 / (index + 1)) },
  ),
  44_100,
);

/** Lets an import finish, a view catch up, and its picture be computed. */
export async function catchUp() {
  await settle(50);
  await settle(300);
}

export async function importFile({ audioFiles }, name, bytes, encoded?) {
  audioFiles.offer(name, bytes, encoded);
  await press('Import');
  await catchUp();
}

/** Starts anew on the audio folder as it is at this instant, with no chance to finish or tidy up. */
export async function killAndRelaunch(app, storage?) {
  const audioFiles = createFakeAudioFiles();
  app.audioFiles.contents.forEach((bytes, path) => audioFiles.append(path, bytes));
  await act(async () => screen.unmount());
  const relaunched = await launch('/', { audioFiles, storage });
  await catchUp();
  return relaunched;
}

export async function gesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await catchUp();
}

/** `share` is 0 at the picture's left edge and 1 at its right. */
export function tapPicture(share) {
  return gesture('spectrogram-tap', [{ x: PLOT.left + share * PLOT.width }]);
}

export function pictureInWords() {
  return screen.getByRole('image', { name: /^Spectrogram from/ }).props.accessibilityLabel;
}

/** The table's rows, in words. */
export function partialRows() {
  return screen.queryAllByLabelText(/^[\d.]+ Hz, .* dB/).map((row) => row.props.accessibilityLabel);
}
