import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Draft } from '@/src/hooks/useDraft';
import { spacing } from '@/src/theme';
import { capitalize } from '@/src/theory/format';
import { typedShape, type TypedShape } from '@/src/theory/parse/tuplet';
import { noteName } from '@/src/theory/time/noteValue';
import {
  DIVISIONS,
  formatTuplet,
  M_RANGE,
  N_RANGE,
  type Tuplet,
  type TupletShape,
} from '@/src/theory/time/rhythm/tree';
import { StatusLine } from '../editor/StatusLine';
import { Chip, ChipRow } from '../ui/Chip';
import { Inset } from '../ui/Inset';
import { Text } from '../ui/Text';
import { CountBox } from './CountBox';

const DIVISION_ROWS = [DIVISIONS.slice(0, 4), DIVISIONS.slice(4)];

interface Props {
  draft: Draft<Tuplet, TypedShape>;
  shape: TypedShape;
  /** The number that is selected as the sheet opens. */
  focus: 'n' | 'm';
  result: string;
  presets: TupletShape[];
}

export function ShapeEditor({ draft, shape, focus, result, presets }: Props): ReactNode {
  const box = { refused: draft.message !== null, onReturn: draft.submit };

  function choose(preset: TupletShape): void {
    draft.type(typedShape(preset));
    draft.submit();
  }

  return (
    <Inset>
      <StatusLine result={result} problem={draft.message} />
      <View style={styles.counts}>
        <CountBox
          {...box}
          label="Notes"
          text={shape.n}
          range={N_RANGE}
          autoFocus={focus === 'n'}
          onChangeText={(n) => draft.type({ ...shape, n })}
        />
        <CountBox
          {...box}
          label="In the time of"
          text={shape.m}
          range={M_RANGE}
          autoFocus={focus === 'm'}
          onChangeText={(m) => draft.type({ ...shape, m })}
        />
      </View>

      <Text variant="section" accessibilityRole="header">
        Value
      </Text>
      <View style={styles.values}>
        {DIVISION_ROWS.map((divisions) => (
          <ChipRow key={divisions[0]}>
            {divisions.map((division) => (
              <Chip
                key={division}
                label={capitalize(noteName({ division }))}
                selected={division === shape.division}
                onPress={() => draft.type({ ...shape, division })}
              />
            ))}
          </ChipRow>
        ))}
      </View>

      {presets.length > 0 && (
        <>
          <Text variant="section" accessibilityRole="header">
            In the same time
          </Text>
          <ChipRow>
            {presets.map((preset) => (
              <Chip
                key={formatTuplet(preset)}
                label={formatTuplet(preset)}
                numeric
                selected={!box.refused && formatTuplet(preset) === `${shape.n}:${shape.m}`}
                onPress={() => choose(preset)}
              />
            ))}
          </ChipRow>
        </>
      )}
    </Inset>
  );
}

const styles = StyleSheet.create({
  values: { gap: 6 },
  counts: { flexDirection: 'row', justifyContent: 'space-around', gap: spacing.md },
});
