import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, sizes, spacing, stageTextSizes } from '@/src/theme';
import { formatDecimal, formatFixed } from '@/src/theory/format';
import type { IntervalNotes, IntervalStudy } from '@/src/theory/pitch/intervalStudy';
import { centsOf } from '@/src/theory/pitch/ratio';
import { abridgeRatio, ratioName } from '@/src/theory/pitch/ratioText';
import { NoteReadout } from '../notation/NoteReadout';
import { FittedNumber } from '../ui/FittedNumber';
import { Text } from '../ui/Text';
import { CandidateRulers } from './CandidateRulers';
import { PlayIntervalButton } from './PlayIntervalButton';

interface Props {
  study: IntervalStudy;
  notes: IntervalNotes | null;
  rootHz: number;
}

export function IntervalStage({ study, notes, rootHz }: Props): ReactNode {
  const { compact, stageWidth } = useLayout();
  const { interval, selected } = study;
  const margin = compact ? spacing.lg : 40;
  const figure = {
    width: (stageWidth - 2 * margin - sizes.touchTarget) / 2,
    maxSize: stageTextSizes.interval[compact ? 'compact' : 'regular'],
  };
  const separator = compact ? '\n' : ' · ';
  const typedSize = interval.label.endsWith('¢') ? [] : [`${formatDecimal(interval.cents, 2)}¢`];
  const ratio = abridgeRatio(selected, 6);
  const caption = [ratioName(selected) ?? 'just ratio', `${formatFixed(centsOf(selected), 2)}¢`];

  return (
    <View style={[styles.stage, !compact && styles.roomy, { paddingHorizontal: margin }]}>
      <View>
        <View style={styles.figures}>
          <FittedNumber {...figure}>{interval.label}</FittedNumber>
          <PlayIntervalButton subject="your interval" cents={interval.cents} rootHz={rootHz} />
          <View
            accessible
            accessibilityLabel={`Selected: ${ratio}, ${caption.join(', ')}`}
            style={styles.selected}
          >
            <FittedNumber {...figure} color={colors.accent}>
              {ratio}
            </FittedNumber>
          </View>
        </View>
        <View style={styles.captions}>
          <Text variant="label">{['Your interval', ...typedSize].join(separator)}</Text>
          <Text variant="label" aria-hidden style={styles.selectedCaption}>
            {caption.join(separator)}
          </Text>
        </View>
        {notes && (
          <View style={styles.notes}>
            <NoteReadout label="Your note" note={notes.typed} />
            <NoteReadout
              label="Just note"
              note={notes.selected}
              color={colors.accent}
              align="right"
            />
          </View>
        )}
      </View>
      <CandidateRulers study={study} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, paddingBottom: spacing.xs },
  roomy: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.lg },
  figures: { flexDirection: 'row', alignItems: 'center' },
  selected: { flexGrow: 1, alignItems: 'flex-end' },
  captions: { flexDirection: 'row', gap: spacing.sm },
  notes: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.sm },
  selectedCaption: { flex: 1, textAlign: 'right' },
});
