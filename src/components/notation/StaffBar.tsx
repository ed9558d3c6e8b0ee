import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { accidentalsField, appSettings } from '@/src/data/settings';
import { useLayout } from '@/src/hooks/useLayout';
import { useNotation } from '@/src/hooks/useNotation';
import { openEditor } from '@/src/services/navigation/routes';
import { colors, sizes, spacing, typography } from '@/src/theme';
import type { Accidentals } from '@/src/theory/pitch/spelledNote';
import type { SpelledPitch } from '@/src/theory/pitch/spelledPitch';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { InlineSigns } from './InlineSigns';

const F4: SpelledPitch = { letter: 'F', alteration: 0, octave: 4, microtone: null, cents: 0 };

const SAMPLES: Record<Accidentals, SpelledPitch> = {
  semitone: { ...F4, alteration: 1 },
  quarter: { ...F4, microtone: { kind: 'quarter', direction: -1 } },
  sixth: { ...F4, microtone: { kind: 'sixth', direction: -1 } },
  eighth: { ...F4, alteration: 1, microtone: { kind: 'eighth', direction: 1 } },
  just: { ...F4, alteration: -1, microtone: { kind: 'just', commas: [{ prime: 7, count: -1 }] } },
};

/** An arrow has no size of its own. */
const LEGENDS: Partial<Record<Accidentals, string>> = { sixth: '↑↓ 33⅓¢', eighth: '↑↓ 25¢' };

interface Props {
  /** Beside the button. Without it, a line says what cents count from. */
  children?: ReactNode;
}

/** Above a staff: the choice of accidentals. */
export function StaffBar({ children }: Props): ReactNode {
  const { accidentals } = useNotation();
  const { cramped } = useLayout();
  const name = accidentalsField.options.find(({ value }) => value === accidentals)?.label;
  const legend = LEGENDS[accidentals];
  return (
    <View style={styles.bar}>
      <Touchable
        accessibilityLabel={accidentalsField.label}
        accessibilityValue={{ text: name }}
        onPress={() => openEditor(appSettings, 'accidentals')}
        style={styles.button}
      >
        {!cramped && (
          <InlineSigns
            pitch={SAMPLES[accidentals]}
            fontSize={typography.control.fontSize}
            color={colors.text}
          />
        )}
        <View>
          <Text variant="control" color={colors.text}>
            {name}
          </Text>
          {legend !== undefined && <Text variant="smallNumber">{legend}</Text>}
        </View>
        <Icon name="chevron-expand" size={14} color={colors.label} />
      </Touchable>
      <View style={styles.beside}>
        {children ?? (
          <Text variant="caption" style={styles.note}>
            Cents are from {accidentals === 'just' ? 'equal temperament' : 'the written note'}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginBottom: spacing.sm,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
  beside: { flex: 1, maxWidth: 240 },
  note: { paddingRight: spacing.sm, textAlign: 'right' },
});
