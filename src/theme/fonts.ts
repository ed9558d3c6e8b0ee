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
