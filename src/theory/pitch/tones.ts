import { isAudible } from './frequency';

export interface Tone {
  hz: number;
  startSeconds: number;
  durationSeconds: number;
}

/** Chords one after another. What cannot be heard is left out. */
export function progression(chordsHz: number[][], secondsEach: number): Tone[] {
  return chordsHz.flatMap((chordHz, index) =>
    chordHz
      .filter(isAudible)
      .map((hz) => ({ hz, startSeconds: index * secondsEach, durationSeconds: secondsEach })),
  );
}

/** Held long enough to count slow beats. */
export function chord(tonesHz: number[]): Tone[] {
  return progression([tonesHz], 4);
}

export function melody(tonesHz: number[]): Tone[] {
  return progression(
    tonesHz.map((hz) => [hz]),
    1,
  );
}

/** When the last of them ends. */
export function tonesSeconds(tones: Tone[]): number {
  return Math.max(0, ...tones.map((tone) => tone.startSeconds + tone.durationSeconds));
}
