import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Analysis } from '@/src/data/analyses';
import { spacing } from '@/src/theme';
import { ManagedRow } from '../saved/ManagedRow';
import { Text } from '../ui/Text';
import { summarizeAnalysis } from './analysisText';

interface Props {
  analysis: Analysis;
}

export function AnalysisHeading({ analysis }: Props): ReactNode {
  const { name } = analysis;
  return (
    <ManagedRow
      moduleId="spectrogram"
      item={analysis}
      label={`${name}, ${summarizeAnalysis(analysis)}`}
    >
      <View style={styles.lines}>
        <Text variant="strong">{name}</Text>
        <Text variant="caption">{summarizeAnalysis(analysis)}</Text>
      </View>
    </ManagedRow>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 2, paddingVertical: spacing.sm },
});
