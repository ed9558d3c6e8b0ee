import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, spacing } from '@/src/theme';
import { formatCount } from '@/src/theory/format';
import { missedHits, type CueFit } from '@/src/theory/time/cue/fit';
import { BEAT_UNITS } from '@/src/theory/time/noteValue';
import { NoteGlyph } from '../notation/NoteGlyph';
import { Text } from '../ui/Text';
import { tempoFigure } from './words';

interface Props {
  fit: CueFit;
  /** 1 for the best. */
  rank: number;
}

/** The selected tempo, and how many hits it catches. */
export function TempoHeadline({ fit, rank }: Props): ReactNode {
  const { compact, cramped } = useLayout();
  const compactVariant = cramped ? 'figure' : 'headline';
  const missedCount = missedHits(fit).length;
  const title = rank === 1 ? 'Best tempo' : `Tempo ranked ${rank}`;
  const score = `${fit.hits.length - missedCount} of ${fit.hits.length}`;
  const within = `within ${formatCount(fit.toleranceFrames, 'frame')}`;

  return (
    <View style={styles.headline}>
      <View accessible accessibilityLabel={`${title}: ${tempoFigure(fit)}`} style={styles.tempo}>
        <View style={styles.marking}>
          <NoteGlyph
            note={BEAT_UNITS.quarter}
            size={compact ? 34 : 50}
            color={colors.textSecondary}
          />
          <Text variant={compact ? 'figure' : 'headline'} color={colors.textSecondary}>
            =
          </Text>
          <Text variant={compact ? compactVariant : 'display'} color={colors.accent} fit>
            {tempoFigure(fit)}
          </Text>
        </View>
        {!compact && <Text variant="label">{title}</Text>}
      </View>
      <View accessible accessibilityLabel={`${score} hits ${within}`} style={styles.score}>
        <Text
          variant={compact ? 'largeValue' : 'headline'}
          color={missedCount > 0 ? colors.warning : colors.teal}
        >
          {score}
        </Text>
        <Text variant="label">{compact ? within : `Hits ${within}`}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  tempo: { flex: 1 },
  marking: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  score: { alignItems: 'flex-end' },
});
