import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, sizes, spacing } from '@/src/theme';
import { formatDecimal, formatFixed } from '@/src/theory/format';
import type { IntervalStudy } from '@/src/theory/pitch/intervalStudy';
import { centsOf } from '@/src/theory/pitch/ratio';
import { abridgeRatio, ratioName } from '@/src/theory/pitch/ratioText';
import { FittedNumber } from '../ui/FittedNumber';
import { Text } from '../ui/Text';
import { CandidateRulers } from './CandidateRulers';
import { PlayIntervalButton } from './PlayIntervalButton';

interface Props {
  study: IntervalStudy;
  rootHz: number;
}

export function IntervalStage({ study, rootHz }: Props): ReactNode {
  const { compact, stageWidth } = useLayout();
  const { interval, selected } = study;
  const margin = compact ? spacing.lg : 40;
  const figure = {
    width: (stageWidth - 2 * margin - sizes.touchTarget) / 2,
    maxSize: compact ? 26 : 44,
  };
  const typedSize = interval.label.endsWith('¢') ? '' : ` · ${formatDecimal(interval.cents, 2)}¢`;
  const ratio = abridgeRatio(selected, 6);
  const caption = `${ratioName(selected) ?? 'Just ratio'} · ${formatFixed(centsOf(selected), 2)}¢`;

  return (
    <View style={[styles.stage, !compact && styles.roomy, { paddingHorizontal: margin }]}>
      <View style={styles.headline}>
        <View style={styles.side}>
          <View style={styles.figure}>
            <FittedNumber {...figure}>{interval.label}</FittedNumber>
            <PlayIntervalButton subject="your interval" cents={interval.cents} rootHz={rootHz} />
          </View>
          <Text variant="label">Your interval{typedSize}</Text>
        </View>
        <View
          accessible
          accessibilityLabel={`Selected: ${ratio}, ${caption}`}
          style={[styles.side, styles.selected]}
        >
          <View style={styles.figure}>
            <FittedNumber {...figure} color={colors.accent}>
              {ratio}
            </FittedNumber>
          </View>
          <Text variant="label" style={styles.caption}>
            {caption}
          </Text>
        </View>
      </View>
      <CandidateRulers study={study} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.xs },
  roomy: { paddingTop: spacing.md, paddingBottom: spacing.lg },
  headline: { flexDirection: 'row', justifyContent: 'space-between' },
  side: { flexShrink: 1 },
  selected: { alignItems: 'flex-end' },
  figure: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  caption: { textAlign: 'right' },
});
