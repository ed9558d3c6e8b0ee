import { audioReader, type AudioReader } from './audioReader';

/**
 * A polyphase half-band low-pass: the even and the odd samples each pass three all-pass sections,
 * with these gains, and are averaged. A windowed sinc as steep takes five times as long.
 */
const EVEN_SECTIONS = [0.2159714446, 0.6043586265, 0.9238861387];
const ODD_SECTIONS = [0.060297391, 0.4125907204, 0.7727156537];
/** It is flat up to this share of the new top frequency. What folds down there is 80 dB quieter. */
const FLAT_SHARE = 0.9;
/** The filter has forgotten how it began after this many frames, so a read can start anywhere. */
const RUN_UP_FRAMES = 256;

/** Adds half of every other input sample, from `first` on, filtered, to the output. */
function addBranch(
  output: Float32Array,
  input: Float32Array,
  first: number,
  [gain1, gain2, gain3]: number[],
): void {
  const { length } = output;
  let [lastInput, last1, last2, last3] = [0, 0, 0, 0];
  for (let frame = 0, at = first; frame < length; frame += 1, at += 2) {
    const sample = input[at];
    const after1 = lastInput + gain1 * (sample - last1);
    const after2 = last1 + gain2 * (after1 - last2);
    last3 = last2 + gain3 * (after2 - last3);
    last2 = after2;
    last1 = after1;
    lastInput = sample;
    output[frame] += last3 / 2;
  }
}

export function survivesHalving(hz: number, sampleRate: number): boolean {
  return hz <= (FLAT_SHARE * sampleRate) / 4;
}

/** The same sound at half the sample rate, converted as it is read. */
export function halveRate(audio: AudioReader): AudioReader {
  const shape = {
    ...audio,
    sampleRate: Math.round(audio.sampleRate / 2),
    frameCount: Math.ceil(audio.frameCount / 2),
  };
  return audioReader(shape, (channels, startFrame) => {
    const length = RUN_UP_FRAMES + channels[0].length;
    audio.read(2 * (startFrame - RUN_UP_FRAMES), 2 * length).forEach((input, channel) => {
      const output = new Float32Array(length);
      addBranch(output, input, 0, EVEN_SECTIONS);
      addBranch(output, input, 1, ODD_SECTIONS);
      channels[channel].set(output.subarray(RUN_UP_FRAMES));
    });
  });
}
