import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { durationInputs, EXAMPLE_CUE } from '@/src/data/modules/duration';
import { useOpenModule } from '@/src/hooks/navigation/useOpenModule';
import { useStored } from '@/src/hooks/useStored';
import { openEditor } from '@/src/services/navigation/routes';
import { colors, sizes, spacing } from '@/src/theme';
import { Button } from '../ui/Button';
import { Gauge } from '../ui/Gauge';
import { Problem } from '../ui/Problem';
import { Text } from '../ui/Text';

interface Props {
  progress: number | null;
  problem: string | null;
}

/** What the stage says while it has no tempo to draw. */
export function NoTempo({ progress, problem }: Props): ReactNode {
  const { hits } = useStored(durationInputs);
  const openModule = useOpenModule();

  if (progress !== null) {
    const percent = Math.round(100 * progress);
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Trying every tempo"
        aria-valuetext={`${percent}%`}
        style={styles.message}
      >
        <Text variant="title">Trying every tempo… {percent}%</Text>
        <View style={styles.row}>
          <Gauge share={progress} color={colors.accent} />
        </View>
      </View>
    );
  }

  if (problem !== null) {
    return (
      <View style={styles.message}>
        <Text variant="title">Correct the marked timecodes</Text>
        <Problem message={problem} style={styles.centered} />
      </View>
    );
  }

  if (hits.length > 0) {
    return (
      <View style={styles.message}>
        <Text variant="title" style={styles.centered}>
          Timecode needs a frame rate
        </Text>
        <View style={styles.row}>
          <Button
            label="Choose a rate"
            look="primary"
            flex={1}
            onPress={() => openEditor(durationInputs, 'frameRate')}
          />
        </View>
      </View>
    );
  }

  return (
    <View style={styles.message}>
      <Text variant="title" style={styles.centered}>
        Find the tempo that catches your hits
      </Text>
      <Text variant="caption" style={styles.centered}>
        Type their timecodes, or paste a spotting list.
      </Text>
      <View style={styles.row}>
        <Button
          label="New cue"
          look="primary"
          flex={1}
          onPress={() => router.navigate('/duration/list')}
        />
        <Button
          label="Open the example"
          flex={1}
          once="example"
          onPress={() => openModule('duration', EXAMPLE_CUE)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.panelWidth,
  },
  row: { alignSelf: 'stretch', flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.xs },
  centered: { textAlign: 'center' },
});
