import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { durationInputs } from '@/src/data/modules/duration';
import { useReplaceInputs } from '@/src/hooks/useReplaceInputs';
import { useSharing } from '@/src/hooks/useSharing';
import { useStored } from '@/src/hooks/useStored';
import { spacing } from '@/src/theme';
import { accept } from '@/src/theory/parse/parsed';
import type { CueFit } from '@/src/theory/time/cue/fit';
import { Button } from '../ui/Button';
import { cueMidiFile } from './sharing';

/** Under the list of hits. */
export function ListButtons({ fit }: { fit: CueFit | null }): ReactNode {
  const { hits } = useStored(durationInputs);
  const replaceInputs = useReplaceInputs('Hits removed');
  const { shareFile } = useSharing();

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
      <View style={styles.row}>
        {fit && (
          <Button
            label="Export MIDI"
            icon="share-outline"
            look="plain"
            once="export"
            onPress={(tap) => {
              const { name, bytes } = cueMidiFile(fit);
              shareFile(name, bytes, tap);
            }}
          />
        )}
        {hits.length > 0 && (
          <Button
            label="Remove all"
            icon="trash-outline"
            look="plain"
            onPress={() => replaceInputs(durationInputs, accept({ hits: [] }))}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  ends: { justifyContent: 'space-between', paddingHorizontal: spacing.sm },
});
