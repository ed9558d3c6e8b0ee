import { act } from '@testing-library/react-native';
import { tone } from './signals';

const SAMPLE_RATE = 48_000;
const BUFFER_LENGTH = 2048;

function feed(audio, samples) {
  act(() => {
    for (let start = 0; start < samples.length; start += BUFFER_LENGTH) {
      audio.hear(samples.subarray(start, start + BUFFER_LENGTH), SAMPLE_RATE);
    }
  });
}

/** Plays half a second of a note into the fake microphone. */
export function playNote(audio, hz) {
  feed(audio, tone(hz, { sampleRate: SAMPLE_RATE, length: SAMPLE_RATE / 2 }));
}

export function keepQuiet(audio) {
  feed(audio, new Float32Array(SAMPLE_RATE));
}
