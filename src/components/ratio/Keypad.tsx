import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TWELVE_FIFTHS } from '@/src/data/modules/ratio';
import type { RatioEntry } from '@/src/hooks/ratio/useRatioEntry';
import { useHapticTick } from '@/src/hooks/useHapticTick';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, sizes, spacing, withOpacity } from '@/src/theme';
import { pressKey, typeRatio } from '@/src/theory/parse/keypad';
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

export function Keypad({ entry: { text, edit, load, submit }, keyHeight }: Props): ReactNode {
  const press = (sign: string): void => edit((entry) => pressKey(entry, sign));
  return (
    <View style={styles.keypad}>
      <Shortcuts isTwelveFifths={text === TWELVE_FIFTHS} edit={edit} load={load} />
      {ROWS.map((row) => (
        <View key={row[0]} style={[styles.row, { height: keyHeight }]}>
          {row.map((sign) => (
            <Key key={sign} sign={sign} onPress={sign === '=' ? () => submit(text) : press} />
          ))}
        </View>
      ))}
    </View>
  );
}

interface ShortcutsProps extends Pick<RatioEntry, 'edit' | 'load'> {
  isTwelveFifths: boolean;
}

function Shortcuts({ isTwelveFifths, edit, load }: ShortcutsProps): ReactNode {
  const tick = useHapticTick();
  const { stageWidth } = useLayout();
  const ratios = stageWidth < ALL_CHIPS_FROM ? COMMON_RATIOS.slice(0, -1) : COMMON_RATIOS;

  function loadTwelveFifths(): void {
    tick();
    load(TWELVE_FIFTHS);
  }

  function add(ratio: string): void {
    tick();
    edit((entry) => typeRatio(entry, ratio));
  }

  return (
    <View style={styles.chips}>
      <ChipRow>
        <Chip label="Twelve fifths" selected={isTwelveFifths} onPress={loadTwelveFifths} />
        {ratios.map((ratio) => (
          <Chip key={ratio} label={ratio} numeric onPress={() => add(ratio)} />
        ))}
      </ChipRow>
    </View>
  );
}

interface KeyProps {
  sign: string;
  onPress(sign: string): void;
}

function Key({ sign, onPress }: KeyProps): ReactNode {
  const tick = useHapticTick();
  const { backgroundColor, ink } = lookOf(sign);
  return (
    <Touchable
      accessibilityLabel={SPOKEN[sign] ?? sign}
      onPress={() => {
        tick();
        onPress(sign);
      }}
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
