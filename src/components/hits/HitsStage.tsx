import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CueSound } from '@/src/hooks/hits/useCueSound';
import type { TempoSearch } from '@/src/hooks/hits/useTempoSearch';
import { useLayout } from '@/src/hooks/useLayout';
import { spacing } from '@/src/theme';
import { CueBars } from './CueBars';
import { NoTempo } from './NoTempo';
import { TempoHeadline } from './TempoHeadline';
import { TempoNotes } from './TempoNotes';

interface Props {
  search: TempoSearch;
  playhead: CueSound['playhead'];
}

export function HitsStage({ search, playhead }: Props): ReactNode {
  const { wide, compact } = useLayout();
  const { fits, selected, progress, problem } = search;
  const margins = { paddingHorizontal: compact ? spacing.lg : spacing.xl };
  const stage = [styles.stage, compact && styles.compact];

  if (!selected) {
    return (
      <View style={[stage, margins, styles.centered]}>
        <NoTempo progress={progress} problem={problem} />
      </View>
    );
  }

  return (
    <View style={stage}>
      <View style={margins}>
        <TempoHeadline fit={selected} rank={fits.indexOf(selected) + 1} />
        {wide && <TempoNotes fit={selected} best={fits[0]} />}
      </View>
      <View style={styles.centered}>
        <CueBars fit={selected} playhead={playhead} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // As high with no tempo as with one, so that the controls under it stay put during a search.
  stage: { flexGrow: 1, gap: spacing.lg, minHeight: 396, paddingVertical: spacing.md },
  compact: { gap: spacing.sm, minHeight: 144, paddingVertical: spacing.sm },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
