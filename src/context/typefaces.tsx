import { useTypeface, type SkTypeface } from '@shopify/react-native-skia';
import { createContext, type ReactNode } from 'react';
import { fontFiles, fonts } from '@/src/theme';

export type Typefaces = Record<keyof typeof fonts, SkTypeface | null>;

export const TypefacesContext = createContext<Typefaces>({
  mono: null,
  monoBold: null,
  music: null,
});

interface Props {
  children: ReactNode;
}

/** Loads the fonts for Skia once, so that no drawing waits for its own copy. */
export function TypefacesProvider({ children }: Props): ReactNode {
  const mono = useTypeface(fontFiles[fonts.mono]);
  const monoBold = useTypeface(fontFiles[fonts.monoBold]);
  const music = useTypeface(fontFiles[fonts.music]);
  return <TypefacesContext value={{ mono, monoBold, music }}>{children}</TypefacesContext>;
}
