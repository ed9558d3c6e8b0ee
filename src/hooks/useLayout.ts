import { useWindowDimensions } from 'react-native';
import { sizes } from '@/src/theme';

/** Just past the largest iPad in portrait. */
const WIDE_FROM = 1040;
const COMPACT_BELOW = 600;
const CRAMPED_BELOW = 360;

interface Layout {
  /** The panel sits beside the stage, not under it. */
  wide: boolean;
  /** The stage is as narrow as a phone's. */
  compact: boolean;
  /** Too narrow for three labeled buttons in a row: Slide Over, or a zoomed small phone. */
  cramped: boolean;
  stageWidth: number;
  panelWidth: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const wide = width >= WIDE_FROM;
  return {
    wide,
    compact: width < COMPACT_BELOW,
    cramped: width < CRAMPED_BELOW,
    stageWidth: wide ? width - sizes.panelWidth : width,
    panelWidth: wide ? sizes.panelWidth : width,
  };
}
