import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayingBarHeightContext } from '@/src/context/playingBarHeight';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, spacing, typography } from '@/src/theme';
import { formatFixed } from '@/src/theory/format';
import { isAudible } from '@/src/theory/pitch/frequency';
import type { RatioResult } from '@/src/theory/pitch/ratioResult';
import { formatRatioDecimal } from '@/src/theory/pitch/ratioText';
import { clamp } from '@/src/theory/range';
import { PitchLabel } from '../notation/PitchLabel';
import { FittedNumber } from '../ui/FittedNumber';
import { Stat, StatRow } from '../ui/Stat';
import { Text } from '../ui/Text';
import { BigFraction } from './BigFraction';
import { PrimeFactors } from './PrimeFactors';
import { RatioWheel } from './RatioWheel';

/** Set by the window and not by the result, so that the keys below stay put. */
const COMPACT_HEIGHTS = { min: 124, max: 140 };

interface Props {
  result: RatioResult;
}

export function RatioStage({ result }: Props): ReactNode {
  const { wide, compact, stageWidth } = useLayout();
  const playingBarHeight = use(PlayingBarHeightContext);
  // The wheel makes room for the playing bar, so that the buttons under the stage stay in view.
  const wheelSize = Math.round(stageWidth * 0.42 - (wide ? playingBarHeight : 0));
  const decimal = formatRatioDecimal(result.ratio, 6);
  const cents = formatFixed(result.cents, 2);

  if (compact) {
    const room = stageWidth - 2 * spacing.lg;
    return (
      <View style={[styles.compact, { minHeight: clamp(room * 0.4, COMPACT_HEIGHTS) }]}>
        <BigFraction ratio={result.ratio} width={room * 0.58} large={false} />
        <View style={styles.side}>
          <SideStat label="Decimal" value={decimal} width={room * 0.4} />
          <SideStat label="Cents" value={cents} width={room * 0.4} color={colors.teal} />
          {isAudible(result.note.hz) && (
            <View aria-hidden>
              <PitchLabel pitch={result.note.written} color={colors.accent} />
            </View>
          )}
        </View>
      </View>
    );
  }

  return (
    <View style={styles.stage}>
      <View style={styles.pair}>
        <View style={styles.fraction}>
          <BigFraction ratio={result.ratio} width={stageWidth * 0.45} large />
        </View>
        <RatioWheel result={result} size={wheelSize} />
      </View>
      <StatRow>
        <Stat label="Decimal" value={decimal} />
        <Stat label="Cents" value={cents} color={colors.teal} />
        <PrimeFactors factors={result.primeFactors} width={stageWidth * 0.36} />
      </StatRow>
    </View>
  );
}

interface SideStatProps {
  label: string;
  value: string;
  width: number;
  color?: string;
}

function SideStat({ label, value, width, color }: SideStatProps): ReactNode {
  return (
    <View accessible accessibilityLabel={`${label}: ${value}`} style={styles.sideStat}>
      <FittedNumber width={width} maxSize={typography.figure.fontSize} color={color}>
        {value}
      </FittedNumber>
      <Text variant="label">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'space-evenly', paddingTop: spacing.sm },
  pair: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xl },
  fraction: { flex: 1, alignItems: 'center' },
  compact: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
  side: { alignItems: 'flex-end', gap: spacing.xs },
  sideStat: { alignItems: 'flex-end' },
});
