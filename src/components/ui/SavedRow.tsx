import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/src/theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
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
      accessory={
        <IconButton
          icon="ellipsis-horizontal"
          label={`Rename or delete ${name}`}
          color={colors.label}
          size={18}
          onPress={onManage}
        />
      }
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
