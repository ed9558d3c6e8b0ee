import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';

export const fonts = {
  mono: 'JetBrainsMono-Medium',
  monoBold: 'JetBrainsMono-Bold',
  music: 'Bravura',
} as const;

export const fontFiles: Record<string, number> = {
  [fonts.mono]: JetBrainsMono_500Medium,
  [fonts.monoBold]: JetBrainsMono_700Bold,
  [fonts.music]: require('@vexflow-fonts/bravura/bravura.otf'),
};

/** The width of every character of the mono font, as a share of its size. */
export const MONO_ADVANCE = 0.6;

/** The largest size, up to `maxSize`, at which that many mono characters fit the width. */
export function fittedSize(characters: number, width: number, maxSize: number): number {
  return Math.min(maxSize, Math.floor(width / (characters * MONO_ADVANCE)));
}
