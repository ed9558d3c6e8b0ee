import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useRevealingScroll } from '@/src/hooks/useRevealingScroll';
import { colors, sizes, spacing } from '@/src/theme';
import { pitchName, type Spelling } from '@/src/theory/pitch/names';
import { isBlackKey, pitchClass } from '@/src/theory/pitch/spelledPitch';
import { clamp, integersFrom, type Range } from '@/src/theory/range';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PIANO_MIDI: Range = { min: 21, max: 108 };
const WHITE_WIDTH = sizes.touchTarget;
const BLACK_WIDTH = 32;

const ALL_KEYS = integersFrom(PIANO_MIDI.min, PIANO_MIDI.max);
const WHITE_KEYS = ALL_KEYS.filter((midi) => !isBlackKey(midi));

function leftEdge(midi: number): number {
  return isBlackKey(midi)
    ? leftEdge(midi + 1) - BLACK_WIDTH / 2
    : WHITE_KEYS.indexOf(midi) * WHITE_WIDTH;
}

interface Props {
  midi: number;
  spelling: Spelling;
  onPress(midi: number): void;
}

/** All 88 keys, scrolled to the current one. */
export function Piano({ midi, spelling, onPress }: Props): ReactNode {
  const { scrollProps } = useRevealingScroll('x', leftEdge(clamp(midi, PIANO_MIDI)), BLACK_WIDTH);
  return (
    <Animated.ScrollView
      {...scrollProps}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.keys}
    >
      {ALL_KEYS.map((key) => (
        <Key key={key} midi={key} spelling={spelling} selected={key === midi} onPress={onPress} />
      ))}
    </Animated.ScrollView>
  );
}

interface KeyProps extends Props {
  selected: boolean;
}

const Key = memo(function Key({ midi, spelling, selected, onPress }: KeyProps): ReactNode {
  const name = pitchName(midi, spelling);
  return (
    <Touchable
      accessibilityLabel={`${name} key`}
      accessibilityState={{ selected }}
      onPress={() => onPress(midi)}
      style={[
        styles.key,
        isBlackKey(midi) ? styles.black : styles.white,
        selected && styles.selected,
        { left: leftEdge(midi) },
      ]}
    >
      {selected && <View style={styles.dot} />}
      {pitchClass(midi) === 0 && (
        <Text variant="smallNumber" color={colors.onAccent}>
          {name}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  keys: { width: WHITE_KEYS.length * WHITE_WIDTH },
  key: {
    position: 'absolute',
    top: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: sizes.smallRadius,
    borderWidth: 1,
    borderColor: colors.stage,
  },
  white: { width: WHITE_WIDTH, bottom: 0, backgroundColor: colors.engraving },
  black: { zIndex: 1, width: BLACK_WIDTH, bottom: '40%', backgroundColor: colors.surface },
  selected: { backgroundColor: colors.accent },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.onAccent },
});
