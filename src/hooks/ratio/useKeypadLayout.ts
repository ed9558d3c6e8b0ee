import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlayingBarHeightContext } from '@/src/context/playingBarHeight';
import { sizes } from '@/src/theme';
import { clamp } from '@/src/theory/range';
import { useLayout } from '../useLayout';

const KEY_ROWS = 5;
const KEY_HEIGHTS = { min: sizes.touchTarget, max: 82 };

/** The height of all that shares the first screenful with the keys, in each layout. */
const AROUND_KEYS = { wide: 388, compact: 530, portrait: 880 };

interface KeypadLayout {
  keyHeight: number;
  /** In the panel, Recent takes what the keys leave. */
  recentHeight: number;
  /** Not in a short window, where the rows of results would push the keys out of reach. */
  formsAboveKeys: boolean;
}

/** Sizes the keys so that the expression, its result and every key are in view together. */
export function useKeypadLayout(): KeypadLayout {
  const { wide, compact } = useLayout();
  const height = useWindowDimensions().height - use(PlayingBarHeightContext);
  const { top, bottom } = useSafeAreaInsets();
  const stacked = compact ? AROUND_KEYS.compact : AROUND_KEYS.portrait;
  const room = height - top - bottom - (wide ? AROUND_KEYS.wide : stacked);
  const keyHeight = clamp(Math.floor(room / KEY_ROWS), KEY_HEIGHTS);
  const spare = room - KEY_ROWS * keyHeight;
  return {
    keyHeight,
    recentHeight: 2 * sizes.touchTarget + Math.max(0, spare),
    formsAboveKeys: !wide && spare >= 0,
  };
}
