/** In points. No text is smaller, in a drawing or out of one. */
export const MIN_FONT_SIZE = 11;

/** For text inside a drawing. */
export const drawnTextSizes = { small: MIN_FONT_SIZE, medium: 12, large: 13, selected: 15 };

/** The full sizes of the stages' own figures, each of which shrinks to fit its room. */
export const stageTextSizes = {
  pitchName: { regular: 104, compact: 56 },
  heardNote: { regular: 104, compact: 60 },
  interval: { regular: 44, compact: 26 },
  fraction: { regular: 72, compact: 40 },
  expression: { regular: 28, compact: 21 },
  track: { bar: 196, nextBar: 56, tempo: 50, tempoNote: 19, pulse: 24 },
};

/** How far the system's text size may enlarge prose, which wraps, and figures, which cannot. */
export const textScaleLimit = { prose: 2, fitted: 1.2 } as const;
