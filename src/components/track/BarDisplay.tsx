import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TrackProgress } from '@/src/hooks/track/useTrackProgress';
import { colors, sizes, spacing, stageTextSizes } from '@/src/theme';
import { formatMeter } from '@/src/theory/time/meter';
import type { TimedBar } from '@/src/theory/time/track/timing';
import { Text } from '../ui/Text';
import { BarNumber, Signature } from './BarFigures';
import { MarkBox } from './MarkBox';
import { sentence } from './words';

/** In points at a scale of 1. */
const MARK = { width: 96, size: 72, smallestSize: 20 };
const NUMBER = { width: 250, height: 170, fontSize: stageTextSizes.track.bar };
const NEXT = {
  width: 196,
  padding: 14,
  numberWidth: 76,
  height: 104,
  fontSize: stageTextSizes.track.nextBar,
};

interface Props {
  progress: TrackProgress;
  /** The last mark that has been passed. */
  mark: string | undefined;
  scale: number;
}

function speakBar(bar: TimedBar, mark: string | undefined): string {
  return sentence(String(bar.number), mark && `mark ${mark}`, formatMeter(bar.meter));
}

/** What a player reads from the stand: the mark, the bar and its meter, and the bar to come. */
export function BarDisplay({
  progress: { bar, nextBar, countInBars },
  mark,
  scale,
}: Props): ReactNode {
  const isCountIn = countInBars > 0;
  const caption = isCountIn ? 'Count-in to bar' : 'Bar';
  const figures = {
    bar,
    height: scale * NUMBER.height,
    color: isCountIn ? colors.textDimmed : colors.text,
  };
  const markSize = scale * Math.min(MARK.size, (2.2 * MARK.width) / (1 + (mark?.length ?? 0)));

  return (
    <View style={styles.row}>
      <View
        accessible
        accessibilityLabel={`${caption} ${speakBar(bar, mark)}`}
        style={[styles.row, styles.now]}
      >
        <View style={[styles.mark, { width: scale * MARK.width, paddingTop: scale * spacing.md }]}>
          {mark && (
            <MarkBox
              mark={mark}
              size={Math.max(MARK.smallestSize, markSize)}
              color={colors.accent}
            />
          )}
        </View>
        <BarNumber
          {...figures}
          width={scale * NUMBER.width}
          maxSize={scale * NUMBER.fontSize}
          caption={caption}
        />
        <Signature {...figures} />
      </View>
      <NextBar bar={isCountIn ? bar : nextBar} scale={scale} />
    </View>
  );
}

function NextBar({ bar, scale }: { bar: TimedBar | undefined; scale: number }): ReactNode {
  const figures = { height: scale * NEXT.height, color: colors.textSecondary };
  return (
    <View
      accessible
      accessibilityLabel={bar ? `Next, bar ${speakBar(bar, bar.mark)}` : 'Next, the end'}
      style={[styles.next, { width: scale * NEXT.width, padding: scale * NEXT.padding }]}
    >
      <View style={styles.nextHeading}>
        <Text variant="label">Next</Text>
        {bar?.mark && <MarkBox mark={bar.mark} size={18} color={colors.textSecondary} />}
      </View>
      <View style={[styles.row, styles.nextFigures]}>
        {bar ? (
          <>
            <BarNumber
              bar={bar}
              {...figures}
              width={scale * NEXT.numberWidth}
              maxSize={scale * NEXT.fontSize}
            />
            <Signature bar={bar} {...figures} />
          </>
        ) : (
          <Text variant="figure" color={colors.textSecondary}>
            End
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  now: { flex: 1, alignSelf: 'center' },
  mark: { alignItems: 'flex-start' },
  next: { borderRadius: sizes.radius, backgroundColor: colors.well },
  nextHeading: {
    height: 18,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  nextFigures: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
