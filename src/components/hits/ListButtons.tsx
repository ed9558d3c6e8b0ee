import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { durationInputs } from '@/src/data/modules/duration';
import { useReplaceInputs } from '@/src/hooks/useReplaceInputs';
import { useStored } from '@/src/hooks/useStored';
import { spacing } from '@/src/theme';
import { accept } from '@/src/theory/parse/parsed';
import { Button } from '../ui/Button';

/** Under the list of hits. */
export function ListButtons(): ReactNode {
  const { hits } = useStored(durationInputs);
  const replaceInputs = useReplaceInputs('Hits removed');

  return (
    <View style={[styles.row, styles.ends]}>
      <View style={styles.row}>
        <Button
          label="Add a hit"
          icon="add"
          look="plain"
          onPress={() => router.navigate('/duration/hit')}
        />
        <Button
          label="Paste a list"
          icon="clipboard-outline"
          look="plain"
          onPress={() => router.navigate('/duration/list')}
        />
      </View>
      {hits.length > 0 && (
        <Button
          label="Remove all"
          icon="trash-outline"
          look="plain"
          onPress={() => replaceInputs(durationInputs, accept({ hits: [] }))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  ends: { justifyContent: 'space-between', paddingHorizontal: spacing.sm },
});
