import type { Stream } from '@/src/data/streams';
import { colors, seriesColors, withOpacity } from '@/src/theme';
import { isHeard } from '@/src/theory/time/polyrhythm';

const SILENT_OPACITY = 0.4;

/** For a stream's lines and dots, which are dimmed while it is silent. */
export function streamColor(streams: Stream[], index: number, opacity = 1): string {
  const dimming = isHeard(streams[index], streams) ? 1 : SILENT_OPACITY;
  return withOpacity(seriesColors[index], opacity * dimming);
}

/** For its numbers, which must stay readable. */
export function streamInk(streams: Stream[], index: number): string {
  return isHeard(streams[index], streams) ? seriesColors[index] : colors.textDimmed;
}
