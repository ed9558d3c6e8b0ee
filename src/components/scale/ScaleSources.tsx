import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '@/src/context/services';
import { intervalInputs } from '@/src/data/modules/interval';
import { readScalaFile, scaleValues } from '@/src/data/scaleSetup';
import { useReplaceInputs } from '@/src/hooks/useReplaceInputs';
import { showError } from '@/src/services/toasts';
import { colors } from '@/src/theme';
import { accept } from '@/src/theory/parse/parsed';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const MAX_MEGABYTES = 1;

/** The three ways to come by a scale. */
export function ScaleSources(): ReactNode {
  const { sharing } = useServices();
  const replaceInputs = useReplaceInputs('Scale replaced');

  async function importScala(): Promise<void> {
    const file = await sharing.pickFile(MAX_MEGABYTES);
    if (!file) return;
    // A byte that is not UTF-8 is decoded as �, so an old file's description never refuses it.
    const scale = file.ok ? readScalaFile(new TextDecoder().decode(file.value.bytes)) : file;
    replaceInputs(
      intervalInputs,
      scale.ok ? accept({ ...scaleValues(scale.value), selectedDegree: 1 }) : scale,
    );
  }

  return (
    <>
      <Source
        icon="albums-outline"
        label="Start from…"
        detail="Equal, harmonic, historical"
        onPress={() => router.navigate('/interval/start')}
      />
      <Source
        icon="create-outline"
        label="Edit the list"
        detail="Type or paste"
        onPress={() => router.navigate('/interval/degrees')}
      />
      <Source
        icon="download-outline"
        label="Import"
        detail="Scala .scl"
        onPress={() => importScala().catch(() => showError('Couldn’t open that file. Try again.'))}
      />
    </>
  );
}

interface SourceProps {
  icon: IconName;
  label: string;
  detail: string;
  onPress(): void;
}

function Source({ icon, label, detail, onPress }: SourceProps): ReactNode {
  return (
    <Row label={label} once={label} onPress={onPress}>
      <Icon name={icon} />
      <Text color={colors.accent}>{label}</Text>
      <Text variant="caption" style={styles.detail}>
        {detail}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  detail: { flex: 1, textAlign: 'right' },
});
