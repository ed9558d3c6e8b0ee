export interface InstrumentTuning {
  id: string;
  instrumentId: string;
  name: string;
  /** Sounding MIDI pitches, from the highest-numbered string to the first. They need not ascend. */
  strings: number[];
}

export const INSTRUMENTS = [
  { id: 'chromatic', name: 'Chromatic' },
  { id: 'custom', name: 'Custom', detail: 'Up to twelve strings, at any pitches' },
  { id: 'guitar', name: 'Guitar' },
  { id: 'bass', name: 'Bass' },
  { id: 'violin', name: 'Violin' },
  { id: 'viola', name: 'Viola' },
  { id: 'cello', name: 'Cello' },
  { id: 'double-bass', name: 'Double bass' },
  { id: 'ukulele', name: 'Ukulele' },
  { id: 'mandolin', name: 'Mandolin' },
  { id: 'banjo', name: 'Banjo' },
  { id: 'scale', name: 'Scale', detail: 'The last one brought from Interval & Tuning' },
];

/** An instrument's first tuning is its default. */
const STRINGS: Record<string, Record<string, number[]>> = {
  chromatic: { 'Any note': [] },
  guitar: {
    Standard: [40, 45, 50, 55, 59, 64],
    'Drop D': [38, 45, 50, 55, 59, 64],
    'Double Drop D': [38, 45, 50, 55, 59, 62],
    DADGAD: [38, 45, 50, 55, 57, 62],
    'Open G': [38, 43, 50, 55, 59, 62],
    'Open D': [38, 45, 50, 54, 57, 62],
    'Open E': [40, 47, 52, 56, 59, 64],
    'Open C': [36, 43, 48, 55, 60, 64],
    'Drop C': [36, 43, 48, 53, 57, 62],
    'Half step down': [39, 44, 49, 54, 58, 63],
    '7-string': [35, 40, 45, 50, 55, 59, 64],
    '7-string Drop A': [33, 40, 45, 50, 55, 59, 64],
  },
  bass: {
    Standard: [28, 33, 38, 43],
    'Drop D': [26, 33, 38, 43],
    '5-string': [23, 28, 33, 38, 43],
    '5-string high C': [28, 33, 38, 43, 48],
    '6-string': [23, 28, 33, 38, 43, 48],
  },
  violin: {
    Standard: [55, 62, 69, 76],
    'Cross A': [57, 64, 69, 76],
    'Cross G': [55, 62, 67, 74],
    'High bass': [57, 62, 69, 76],
    '5-string': [48, 55, 62, 69, 76],
  },
  viola: {
    Standard: [48, 55, 62, 69],
  },
  cello: {
    Standard: [36, 43, 50, 57],
    'Bach Suite 5': [36, 43, 50, 55],
  },
  'double-bass': {
    Standard: [28, 33, 38, 43],
    Solo: [30, 35, 40, 45],
    'Low C extension': [24, 33, 38, 43],
    Fifths: [24, 31, 38, 45],
    '5-string': [23, 28, 33, 38, 43],
  },
  ukulele: {
    Standard: [67, 60, 64, 69],
    'Low G': [55, 60, 64, 69],
    'D tuning': [69, 62, 66, 71],
    Baritone: [50, 55, 59, 64],
  },
  mandolin: {
    Standard: [55, 62, 69, 76],
    GDAD: [55, 62, 69, 74],
    'Cross A': [57, 64, 69, 76],
  },
  banjo: {
    Standard: [67, 50, 55, 59, 62],
    'Double C': [67, 48, 55, 60, 62],
    'Drop C': [67, 48, 55, 59, 62],
    Sawmill: [67, 50, 55, 60, 62],
    'Open D': [66, 50, 54, 57, 62],
    Tenor: [48, 55, 62, 69],
    'Irish tenor': [43, 50, 57, 64],
    Plectrum: [48, 55, 59, 62],
  },
  // The user gives the targets of these two.
  custom: { Strings: [] },
  scale: { Degrees: [] },
};

export const TUNINGS: InstrumentTuning[] = Object.entries(STRINGS).flatMap(
  ([instrumentId, tunings]) =>
    Object.entries(tunings).map(([name, strings]) => ({
      id: `${instrumentId} ${name}`.toLowerCase().replaceAll(' ', '-'),
      instrumentId,
      name,
      strings,
    })),
);

export function tuningsOf(instrumentId: string): InstrumentTuning[] {
  return TUNINGS.filter((tuning) => tuning.instrumentId === instrumentId);
}
