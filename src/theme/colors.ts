export const colors = {
  background: '#0a0a0a',
  stage: '#000000',
  well: '#121212',
  surface: '#1a1a1a',
  border: '#2a2a2a',
  track: '#3a3a42',
  clear: 'transparent',

  text: '#ffffff',
  textSecondary: '#9999aa',
  label: '#8888a0',
  /** Out of range or switched off, and still 4.5:1 on the background. */
  textDimmed: '#7a7a8a',
  onAccent: '#000000',
  /** Staff lines, ticks and other strokes that are not text. */
  line: '#555566',
  engraving: '#d8d8de',

  accent: '#ff6600',
  accentMedium: '#c24e00',
  accentMuted: '#6b2e08',
  accentSurface: '#40200b',
  accentTint: '#2b1606',
  teal: '#00ffcc',
  tealTint: '#04261f',
  tealShade: '#011511',
  green: '#22c55e',
  greenTint: '#0a2412',
  warning: '#ffaa00',
  error: '#ff4444',
} as const;

/** For things told apart by position: pulse streams, levels of nesting. */
export const seriesColors: readonly string[] = [
  colors.accent,
  colors.teal,
  '#66aaff',
  '#ff77cc',
  '#ffdd44',
  '#b699ff',
];

/** A spectrogram's levels, in even steps from the quietest to the loudest. */
export const heatColors: readonly string[] = [
  colors.stage,
  '#2e0c00',
  '#8a2d00',
  colors.accent,
  colors.warning,
  '#fff0c0',
];

/** @example withOpacity(colors.accent, 0.5) */
export function withOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

/** A result fades to this while the text on screen is refused. */
export const OUTDATED_OPACITY = 0.25;
