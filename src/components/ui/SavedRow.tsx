import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/src/theme';
import { Row } from './Row';
import { MoreButton } from './RowButtons';
import { Text } from './Text';

interface Props {
  name: string;
  summary: string;
  selected: boolean;
  onOpen(): void;
  onManage(): void;
}

/** A preset or an analysis in its list. */
export function SavedRow({ name, summary, selected, onOpen, onManage }: Props): ReactNode {
  return (
    <Row
      label={`${name}, ${summary}`}
      selected={selected}
      onPress={onOpen}
      accessory={<MoreButton label={`Rename or delete ${name}`} onPress={onManage} />}
    >
      <Text color={selected ? colors.accent : colors.text} style={styles.name}>
        {name}
      </Text>
      <Text variant="smallNumber">{summary}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
