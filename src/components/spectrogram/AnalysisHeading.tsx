import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Analysis } from '@/src/data/analyses';
import { spacing } from '@/src/theme';
import { Row } from '../ui/Row';
import { MoreButton } from '../ui/RowButtons';
import { Text } from '../ui/Text';
import { manageAnalysis } from './AnalysisList';
import { summarizeAnalysis } from './analysisText';

interface Props {
  analysis: Analysis;
}

export function AnalysisHeading({ analysis }: Props): ReactNode {
  const { id, name } = analysis;
  return (
    <Row
      label={`${name}, ${summarizeAnalysis(analysis)}`}
      accessory={<MoreButton label="Rename or delete" onPress={() => manageAnalysis(id)} />}
    >
      <View style={styles.lines}>
        <Text variant="strong">{name}</Text>
        <Text variant="caption">{summarizeAnalysis(analysis)}</Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 2, paddingVertical: spacing.sm },
});
