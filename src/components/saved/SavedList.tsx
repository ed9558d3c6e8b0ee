import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ModuleId } from '@/src/data/modules';
import { shelfOf } from '@/src/data/shelves';
import { useCloseSheet } from '@/src/hooks/useCloseSheet';
import { useStored } from '@/src/hooks/useStored';
import { openNameSheet } from '@/src/services/navigation/routes';
import { colors } from '@/src/theme';
import { formatGrouped } from '@/src/theory/format';
import { Button } from '../ui/Button';
import { Hint } from '../ui/Hint';
import { Inset } from '../ui/Inset';
import { SectionBar } from '../ui/SectionBar';
import { SheetHeader } from '../ui/SheetHeader';
import { SavedRow } from './SavedRow';

interface Props {
  moduleId: ModuleId;
}

/** All that a module has saved, as a sheet's content. */
export function SavedList({ moduleId }: Props): ReactNode {
  const close = useCloseSheet();
  const { slot, title, emptyHint, holdsInputs } = shelfOf(moduleId);
  const items = useStored(slot);

  return (
    <FlatList
      data={items}
      renderItem={({ item }) => <SavedRow moduleId={moduleId} item={item} onOpened={close} />}
      ListHeaderComponent={
        <View style={styles.surface}>
          <SheetHeader title="Saved" />
          {holdsInputs && (
            <Inset>
              <Button
                label="Save current"
                icon="add"
                look="primary"
                onPress={() => openNameSheet(moduleId)}
              />
            </Inset>
          )}
          <SectionBar title={title} note={`${formatGrouped(items.length)} saved`} />
        </View>
      }
      ListEmptyComponent={<Hint>{emptyHint}</Hint>}
      stickyHeaderIndices={[0]}
      contentInsetAdjustmentBehavior="automatic"
      style={styles.surface}
    />
  );
}

const styles = StyleSheet.create({
  surface: { backgroundColor: colors.surface },
});
