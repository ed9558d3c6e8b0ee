import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Analysis } from '@/src/data/analyses';
import { colors, spacing } from '@/src/theme';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { manageAnalysis } from './AnalysisList';
import { summarize } from './shareText';

interface Props {
  analysis: Analysis;
}

export function AnalysisHeading({ analysis }: Props): ReactNode {
  const { id, name } = analysis;
  return (
    <Row
      label={`${name}, ${summarize(analysis)}`}
      accessory={
        <IconButton
          icon="ellipsis-horizontal"
          label="Rename or delete"
          color={colors.label}
          size={18}
          onPress={() => manageAnalysis(id)}
        />
      }
    >
      <View style={styles.lines}>
        <Text variant="strong">{name}</Text>
        <Text variant="caption">{summarize(analysis)}</Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 2, paddingVertical: spacing.sm },
});
