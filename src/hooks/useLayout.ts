import { useWindowDimensions } from 'react-native';
import { sizes } from '@/src/theme';

/** Just past the largest iPad in portrait. */
const WIDE_FROM = 1040;
const COMPACT_BELOW = 600;

interface Layout {
  /** The panel sits beside the stage, not under it. */
  wide: boolean;
  /** The stage is as narrow as a phone's. */
  compact: boolean;
  stageWidth: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const wide = width >= WIDE_FROM;
  return {
    wide,
    compact: width < COMPACT_BELOW,
    stageWidth: wide ? width - sizes.panelWidth : width,
  };
}
