import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { viewField } from '@/src/data/fields/trackFields';
import { metronomeInputs } from '@/src/data/modules/metronome';
import { useInputs } from '@/src/hooks/useInputs';
import { spacing } from '@/src/theme';
import { Segments } from '../ui/Segments';

export function ViewSwitch(): ReactNode {
  const [{ view }, commit] = useInputs(metronomeInputs);
  return (
    <View style={styles.margin}>
      <Segments
        label={viewField.label}
        options={viewField.options}
        value={view}
        onChange={(next) => commit({ view: next })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { paddingHorizontal: spacing.lg, paddingVertical: 6 },
});
