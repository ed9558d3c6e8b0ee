import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '@/src/data/formatDay';
import { moduleById, type ModuleId } from '@/src/data/modules';
import { shelfOf, type SavedItem } from '@/src/data/shelves';
import { useHasValues } from '@/src/hooks/useHasValues';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { useSavedActions } from '@/src/hooks/useSavedActions';
import { colors, spacing } from '@/src/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { ManagedRow } from './ManagedRow';

interface Props {
  moduleId: ModuleId;
  item: SavedItem;
  onOpened?(): void;
}

/** Saved work, a preset or an analysis in its list. A tap opens it. */
export function SavedRow({ moduleId, item, onOpened }: Props): ReactNode {
  const reference = usePitchReference();
  const { open } = useSavedActions(moduleId);
  const { valuesOf, summarize } = shelfOf(moduleId);
  const isOpen = useHasValues(moduleById(moduleId).inputs, valuesOf(item));
  const summary = summarize(item, reference);
  const day = formatDay(new Date(item.updatedAt ?? item.createdAt), new Date());

  return (
    <ManagedRow
      moduleId={moduleId}
      item={item}
      label={`${item.name}, ${summary}, ${day}`}
      selected={isOpen}
      once="saved item"
      onPress={() => {
        open(item);
        onOpened?.();
      }}
    >
      <View style={styles.lines}>
        <Text variant="strong" color={isOpen ? colors.accent : colors.text}>
          {item.name}
        </Text>
        <Text variant="caption" numberOfLines={3}>
          {summary}
        </Text>
      </View>
      {isOpen && <Icon name="checkmark" />}
      <Text variant="caption">{day}</Text>
    </ManagedRow>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 2, paddingVertical: spacing.sm },
});
