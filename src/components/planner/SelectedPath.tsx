import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/src/theme';
import {
  formatDeviation,
  formatFinalBpm,
  formatPathTempos,
} from '@/src/theory/time/planner/describe';
import type { Path, PlanQuery } from '@/src/theory/time/planner/plan';
import { SectionBar } from '../ui/SectionBar';
import { Stat } from '../ui/Stat';
import { StepRow } from './StepRow';

interface Props {
  query: PlanQuery;
  path: Path;
}

export function SelectedPath({ query, path }: Props): ReactNode {
  const { steps, matches } = path;
  const [, ...arrivals] = formatPathTempos(path);

  return (
    <>
      <SectionBar title="Selected path" note={`ends on ${formatFinalBpm(path)}`} />
      {steps.map((step, index) => (
        <StepRow
          key={index}
          number={index + 1}
          step={step}
          arrival={arrivals[index]}
          viaBpm={step.viaIndex === null ? null : query.viaBpms[step.viaIndex]}
          reachesTarget={matches && index === steps.length - 1}
        />
      ))}
      <View style={styles.totals}>
        <Stat
          label="BPM deviation"
          value={formatDeviation(path)}
          color={matches ? colors.green : colors.warning}
        />
        <Stat label="Overall" value={`× ${path.ratio.toFraction()}`} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Six steps can make a ratio of fourteen digits, which needs a line of its own.
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: spacing.md,
    padding: spacing.md,
  },
});
