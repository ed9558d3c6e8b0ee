import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Option } from '@/src/data/fields/field';
import type { Inputs } from '@/src/data/inputs';
import { useInputs } from '@/src/hooks/useInputs';
import { spacing } from '@/src/theme';
import { Segments } from '../ui/Segments';

interface Props {
  /** One of their fields must be named `view`. */
  inputs: Inputs;
  /** The first stands for any view that is not among them. */
  options: Option<unknown>[];
}

/** What a module with several views gives `ModuleFrame` as its `viewSwitch`. */
export function ViewSwitch({ inputs, options }: Props): ReactNode {
  const [values, change] = useInputs(inputs);
  const { value } = options.find((option) => option.value === values.view) ?? options[0];

  return (
    <View style={styles.margin}>
      <Segments
        label="View"
        options={options}
        value={value}
        onChange={(view) => change({ view })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { paddingHorizontal: spacing.lg, paddingVertical: 6 },
});
