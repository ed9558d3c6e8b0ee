import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TWELVE_FIFTHS } from '@/src/data/modules/ratio';
import type { RatioEntry } from '@/src/hooks/ratio/useRatioEntry';
import { useHapticTick } from '@/src/hooks/useHapticTick';
import { useLayout } from '@/src/hooks/useLayout';
import { useStableHandler } from '@/src/hooks/useStableHandler';
import { colors, sizes, spacing, withOpacity } from '@/src/theme';
import { deleteBackward, entryBetween, typeRatio, typeSign } from '@/src/theory/parse/keypad';
import { Chip, ChipRow } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const COMMON_RATIOS = ['3/2', '5/4', '7/4', '9/8'];
/** In a narrower window the last chip would take a line of its own. */
const ALL_CHIPS_FROM = 350;

const ROWS = [
  ['AC', '(', ')', '⌫'],
  ['7', '8', '9', '÷'],
  ['4', '5', '6', '×'],
  ['1', '2', '3', '^'],
  ['-', '0', '/', '='],
];

const SPOKEN: Record<string, string | undefined> = {
  AC: 'Clear',
  '(': 'Open bracket',
  ')': 'Close bracket',
  '⌫': 'Delete',
  '÷': 'Divide',
  '×': 'Multiply',
  '^': 'Power',
  '-': 'Minus',
  '/': 'Over',
  '=': 'Equals',
};

function lookOf(sign: string): { backgroundColor: string; ink: string } {
  if (/\d/.test(sign)) return { backgroundColor: colors.border, ink: colors.text };
  if ('÷×^/='.includes(sign))
    return { backgroundColor: withOpacity(colors.accent, 0.18), ink: colors.accent };
  return { backgroundColor: colors.surface, ink: colors.textSecondary };
}

interface Props {
  entry: RatioEntry;
  keyHeight: number;
}

export function Keypad({ entry, keyHeight }: Props): ReactNode {
  const tick = useHapticTick();
  const { stageWidth } = useLayout();

  // The entry changes at every key, which is no reason to redraw the keys.
  const press = useStableHandler((key: string) => {
    tick();
    if (key === '=') entry.submit();
    else if (key === 'AC') entry.edit(entryBetween(''));
    else if (key === TWELVE_FIFTHS) entry.load(key);
    else if (key === '⌫') entry.edit(deleteBackward(entry));
    else if (COMMON_RATIOS.includes(key)) entry.edit(typeRatio(entry, key));
    else entry.edit(typeSign(entry, key));
  });
  const chips = stageWidth < ALL_CHIPS_FROM ? COMMON_RATIOS.slice(0, -1) : COMMON_RATIOS;

  return (
    <View style={styles.keypad}>
      <View style={styles.chips}>
        <ChipRow>
          <Chip
            label="Twelve fifths"
            selected={entry.text === TWELVE_FIFTHS}
            onPress={() => press(TWELVE_FIFTHS)}
          />
          {chips.map((ratio) => (
            <Chip key={ratio} label={ratio} numeric onPress={() => press(ratio)} />
          ))}
        </ChipRow>
      </View>
      {ROWS.map((row) => (
        <View key={row[0]} style={[styles.row, { height: keyHeight }]}>
          {row.map((sign) => (
            <Key key={sign} sign={sign} onPress={() => press(sign)} />
          ))}
        </View>
      ))}
    </View>
  );
}

interface KeyProps {
  sign: string;
  onPress(): void;
}

function Key({ sign, onPress }: KeyProps): ReactNode {
  const { backgroundColor, ink } = lookOf(sign);
  return (
    <Touchable
      accessibilityLabel={SPOKEN[sign] ?? sign}
      onPress={onPress}
      style={[styles.key, { backgroundColor }]}
    >
      {sign === '⌫' ? (
        <Icon name="backspace-outline" size={24} color={ink} />
      ) : (
        <Text variant="key" color={ink}>
          {sign}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  chips: { marginBottom: 2 },
  row: { flexDirection: 'row', gap: 6 },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: sizes.radius },
});
