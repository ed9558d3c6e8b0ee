import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import type { TrackProgress } from '@/src/hooks/track/useTrackProgress';
import { colors, MIN_FONT_SIZE, sizes, spacing, stageTextSizes } from '@/src/theme';
import { defaultAccents, litPulseAt, type Accent } from '@/src/theory/time/metronome';
import { positionAt } from '@/src/theory/time/track/timing';
import { Text } from '../ui/Text';
import { Fermata } from './Fermata';

/** In points at a scale of 1. */
const HEIGHT = 96;
const GAP = 6;
const GROUP_GAP = 16;

/** An accent shows in a block's height as well as its color. */
const WEAK = { height: '54%', color: colors.accentTint, ink: colors.textSecondary } as const;
const LOOKS = {
  strong: { height: '100%', color: colors.accentMedium, ink: colors.text },
  medium: { height: '78%', color: colors.accentMuted, ink: colors.text },
  off: WEAK,
  mute: WEAK,
} as const;

interface Props {
  progress: TrackProgress;
  width: number;
  scale: number;
}

/** The bar's pulses, which light in turn. Through a hold, a fermata covers them. */
export function PulseBlocks({ progress: { bar, timeShare }, width, scale }: Props): ReactNode {
  const accents = defaultAccents(bar.meter.meterGroups);
  const pulsesInBar = accents.length;
  const room = width / pulsesInBar;

  const litPulse = useDerivedValue(() => {
    const share = timeShare.get();
    // A bar that has just ended lights the downbeat at once, before the next bar is drawn.
    if (share === 1) return 0;
    return share === null || share < 0 ? null : litPulseAt(positionAt(bar, share), pulsesInBar);
  });
  const whileHolding = useAnimatedStyle(() => ({ opacity: (timeShare.get() ?? 0) < 0 ? 1 : 0 }));

  return (
    <View
      aria-hidden
      style={[styles.bar, { height: scale * HEIGHT, gap: Math.min(scale * GAP, room / 8) }]}
    >
      {accents.map((accent, pulse) => (
        <Block
          key={pulse}
          pulse={pulse}
          accent={accent}
          fontSize={Math.min(
            Math.max(MIN_FONT_SIZE, scale * stageTextSizes.track.pulse),
            0.6 * room,
          )}
          gapBefore={accent === 'medium' ? Math.min(scale * GROUP_GAP, room / 4) : 0}
          litPulse={litPulse}
        />
      ))}
      <Animated.View style={[styles.hold, whileHolding]}>
        <Fermata size={scale * HEIGHT * 0.6} color={colors.text} />
        <Text variant="figure">Hold</Text>
      </Animated.View>
    </View>
  );
}

interface BlockProps {
  pulse: number;
  accent: Accent;
  /** Where this is too small to read, the block has no number. */
  fontSize: number;
  gapBefore: number;
  litPulse: DerivedValue<number | null>;
}

/** Its lit face lies over the plain one, so that lighting it only sets an opacity on the UI thread. */
function Block({ pulse, accent, fontSize, gapBefore, litPulse }: BlockProps): ReactNode {
  const { height, color, ink } = LOOKS[accent];
  const light = useAnimatedStyle(() => ({ opacity: litPulse.get() === pulse ? 1 : 0 }));
  const number = fontSize >= MIN_FONT_SIZE ? pulse + 1 : '';
  const numberStyle = { fontSize, marginBottom: fontSize / 3 };

  return (
    <View style={[styles.block, { height, marginLeft: gapBefore }]}>
      <View style={[styles.face, { backgroundColor: color }]}>
        <Text variant="value" color={ink} allowFontScaling={false} style={numberStyle}>
          {number}
        </Text>
      </View>
      <Animated.View testID="pulse-light" style={[styles.face, styles.lit, light]}>
        <Text variant="value" color={colors.onAccent} allowFontScaling={false} style={numberStyle}>
          {number}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-end' },
  block: { flex: 1 },
  face: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: sizes.smallRadius,
  },
  lit: { backgroundColor: colors.text },
  hold: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    backgroundColor: colors.stage,
  },
});
