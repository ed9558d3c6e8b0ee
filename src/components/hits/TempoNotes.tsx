import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/src/theme';
import { missedHits, type CueFit } from '@/src/theory/time/cue/fit';
import { Text } from '../ui/Text';
import { describeCatch, describeStart } from './words';

interface Props {
  fit: CueFit;
  best: CueFit;
}

/** What the selected tempo costs, if anything: a start that has moved, or hits that it misses. */
export function TempoNotes({ fit, best }: Props): ReactNode {
  return (
    <>
      {fit.startShiftFrames !== 0 && (
        <Text variant="caption" color={colors.text} style={styles.note}>
          {describeStart(fit)}.
        </Text>
      )}
      {missedHits(fit).length > 0 && (
        <Text variant="caption" color={colors.warning} style={styles.note}>
          {missedHits(best).length > 0 && 'No tempo in the range catches every hit. '}
          {describeCatch(fit)}.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: spacing.xs },
});
