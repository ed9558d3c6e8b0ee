export const SOUND_SETS = [
  { id: 'wood', name: 'Wood' },
  { id: 'bell', name: 'Bell' },
  { id: 'rim', name: 'Rim' },
  { id: 'clave', name: 'Clave' },
  { id: 'cowbell', name: 'Cowbell' },
  { id: 'hi-hat', name: 'Hi-hat' },
  { id: 'beep', name: 'Beep' },
  { id: 'marimba', name: 'Marimba' },
  { id: 'drum', name: 'Drum' },
  { id: 'clap', name: 'Clap' },
] as const;

export type SoundSetId = (typeof SOUND_SETS)[number]['id'];

/** A sine, or a band of noise, that starts at full level and dies away. */
export interface ClickLayer {
  kind: 'sine' | 'noise';
  hz: number;
  /** Relative to the other layers. */
  level: number;
  /** The time in which it falls to 1/e. */
  decayMs: number;
  delayMs?: number;
}

export interface ClickRecipe {
  durationMs: number;
  layers: ClickLayer[];
}

/**
 * Each set's unaccented click. A phone's speaker gives little below 500 Hz, so even the low sounds
 * have strong layers above that.
 */
export const CLICK_RECIPES: Record<SoundSetId, ClickRecipe> = {
  wood: {
    durationMs: 70,
    layers: [
      { kind: 'sine', hz: 880, level: 1, decayMs: 13 },
      { kind: 'sine', hz: 1410, level: 0.5, decayMs: 8 },
      { kind: 'noise', hz: 2400, level: 0.3, decayMs: 2 },
    ],
  },
  bell: {
    durationMs: 420,
    layers: [
      { kind: 'sine', hz: 1568, level: 1, decayMs: 120 },
      { kind: 'sine', hz: 4328, level: 0.45, decayMs: 55 },
    ],
  },
  rim: {
    durationMs: 40,
    layers: [
      { kind: 'sine', hz: 480, level: 0.4, decayMs: 7 },
      { kind: 'sine', hz: 1720, level: 0.8, decayMs: 6 },
      { kind: 'noise', hz: 3800, level: 1, decayMs: 6 },
    ],
  },
  clave: {
    durationMs: 100,
    layers: [{ kind: 'sine', hz: 2350, level: 1, decayMs: 18 }],
  },
  cowbell: {
    durationMs: 220,
    layers: [
      { kind: 'sine', hz: 540, level: 0.7, decayMs: 60 },
      { kind: 'sine', hz: 800, level: 1, decayMs: 55 },
      { kind: 'sine', hz: 1620, level: 0.6, decayMs: 35 },
      { kind: 'sine', hz: 2400, level: 0.6, decayMs: 25 },
    ],
  },
  'hi-hat': {
    durationMs: 110,
    layers: [
      { kind: 'noise', hz: 8000, level: 1, decayMs: 24 },
      { kind: 'sine', hz: 6150, level: 0.15, decayMs: 20 },
    ],
  },
  beep: {
    durationMs: 36,
    layers: [{ kind: 'sine', hz: 1047, level: 1, decayMs: 1000 }],
  },
  marimba: {
    durationMs: 280,
    layers: [
      { kind: 'sine', hz: 587, level: 1, decayMs: 70 },
      { kind: 'sine', hz: 2348, level: 0.35, decayMs: 16 },
    ],
  },
  drum: {
    durationMs: 160,
    layers: [
      { kind: 'sine', hz: 230, level: 0.8, decayMs: 38 },
      { kind: 'sine', hz: 366, level: 0.5, decayMs: 28 },
      { kind: 'sine', hz: 671, level: 0.7, decayMs: 22 },
      { kind: 'noise', hz: 1600, level: 0.9, decayMs: 14 },
    ],
  },
  clap: {
    durationMs: 130,
    layers: [
      { kind: 'noise', hz: 1300, level: 1, decayMs: 3 },
      { kind: 'noise', hz: 1100, level: 0.8, decayMs: 3, delayMs: 6 },
      { kind: 'noise', hz: 1400, level: 0.7, decayMs: 26, delayMs: 12 },
    ],
  },
};

/** A short major triad. No set plays a chord, so a count-in is never mistaken for the first bar. */
export const COUNT_IN_RECIPE: ClickRecipe = {
  durationMs: 110,
  layers: [
    { kind: 'sine', hz: 1319, level: 1, decayMs: 45 },
    { kind: 'sine', hz: 1661, level: 1, decayMs: 45 },
    { kind: 'sine', hz: 1976, level: 1, decayMs: 45 },
  ],
};
