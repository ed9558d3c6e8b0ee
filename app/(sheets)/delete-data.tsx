import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/src/components/ui/Button';
import { Inset } from '@/src/components/ui/Inset';
import { Sheet } from '@/src/components/ui/Sheet';
import { Text } from '@/src/components/ui/Text';
import { useServices } from '@/src/context/services';
import { useCloseSheet } from '@/src/hooks/useCloseSheet';
import { useSavedCounts } from '@/src/hooks/useSavedCounts';
import { showConfirmation, showError } from '@/src/services/toasts';
import { colors } from '@/src/theme';

export default function DeleteDataSheet(): ReactNode {
  const { audioFiles, intake, metronome, store } = useServices();
  const navigation = useNavigation();
  const close = useCloseSheet();
  const counts = useSavedCounts();

  async function deleteAll(): Promise<void> {
    if (!navigation.isFocused()) return;
    close();
    metronome.stop();
    await intake.abandon();
    // The records go first, so that none is ever left without its audio.
    if (!(await store.clear())) return;
    await audioFiles.deleteAll().then(
      () => showConfirmation('All saved data deleted'),
      () => showError('Couldn’t delete the audio files. Try again.'),
    );
  }

  return (
    <Sheet title="Delete everything?" trailing={{ label: 'Cancel', onPress: close }}>
      <Inset>
        <Text>
          This deletes {counts.join(', ')}, all recorded and imported audio, every module’s inputs
          and your settings. It can’t be undone.
        </Text>
        <Text color={colors.textSecondary}>
          Your trial and purchase are kept, and so are the originals of files you imported.
        </Text>
      </Inset>
      <Inset>
        <Button label="Delete for good" icon="trash" look="destructive" onPress={deleteAll} />
      </Inset>
    </Sheet>
  );
}
