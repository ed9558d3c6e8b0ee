import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '@/src/theme';
import { capitalize } from '@/src/theory/format';
import { noteName, sameNote, type NoteValue } from '@/src/theory/time/noteValue';
import { NoteGlyph } from '../notation/NoteGlyph';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const DIVISIONS = [1, 2, 4, 8, 16, 32];
const MODIFIERS = [{ dotted: true }, ...[3, 5, 7, 9, 11, 13].map((tuplet) => ({ tuplet }))];

interface ButtonProps {
  label: string;
  note: NoteValue;
  expanded: boolean;
  onPress(): void;
}

/** Shows a note value, and opens its `NoteChoices`. */
export function NoteButton({ label, note, expanded, onPress }: ButtonProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityValue={{ text: noteName(note) }}
      accessibilityState={{ expanded }}
      onPress={onPress}
      style={[styles.key, styles.button, expanded && styles.selected]}
    >
      <NoteGlyph note={note} size={28} />
      <View style={styles.chevron}>
        <Icon name="chevron-expand" size={16} color={colors.label} />
      </View>
    </Touchable>
  );
}

interface ChoicesProps {
  note: NoteValue;
  onChange(note: NoteValue): void;
}

/** The plain values, then the chosen one with a dot and in each tuplet. */
export function NoteChoices({ note, onChange }: ChoicesProps): ReactNode {
  const plain = DIVISIONS.map((division) => ({ division }));
  const modified = MODIFIERS.map((modifier) => ({ division: note.division, ...modifier }));
  return [plain, modified].map((choices: NoteValue[], index) => (
    <View key={index} style={styles.choices}>
      {choices.map((choice) => {
        const selected = sameNote(choice, note);
        return (
          <Touchable
            key={noteName(choice)}
            accessibilityLabel={capitalize(noteName(choice))}
            accessibilityState={{ selected }}
            onPress={() => onChange(choice)}
            style={[styles.key, styles.choice, selected && styles.selected]}
          >
            <NoteGlyph note={choice} size={24} color={selected ? colors.accent : colors.text} />
          </Touchable>
        );
      })}
    </View>
  ));
}

const styles = StyleSheet.create({
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: sizes.radius,
  },
  button: { height: sizes.button, backgroundColor: colors.background },
  chevron: { position: 'absolute', right: spacing.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  choice: { flexGrow: 1, width: sizes.touchTarget, height: sizes.touchTarget },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
