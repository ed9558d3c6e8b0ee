import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '@/src/context/services';
import type { BarReadout } from '@/src/dsp/playthrough';
import { usePlaythrough } from '@/src/hooks/metronome/usePlaythrough';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, sizes, spacing, withOpacity } from '@/src/theme';
import { formatBpm, spokenTempo } from '@/src/theory/time/tempo';
import { NoteGlyph } from '../notation/NoteGlyph';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const LIGHT = 24;

function describeBar({ barNumber }: BarReadout): string {
  return barNumber === null ? 'count-in' : `bar ${barNumber}`;
}

function speak(readout: BarReadout): string {
  return `${spokenTempo(readout.beat, readout.bpm)}, ${describeBar(readout)}`;
}

interface Props {
  onOpen(): void;
}

/** The Metronome's tempo, its Stop and the way back to it. */
export function PlayingBar({ onOpen }: Props): ReactNode {
  const { metronome } = useServices();
  const { bottom } = useSafeAreaInsets();
  const { cramped } = useLayout();
  const { playhead, readout } = usePlaythrough();
  const fadingThroughBar = useAnimatedStyle(() => {
    const bars = playhead.get() ?? 0;
    return { opacity: 1 - (bars - Math.floor(bars)) };
  });

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom, spacing.xs) }]}>
      <Touchable
        accessibilityLabel="Click is playing"
        aria-valuetext={readout ? speak(readout) : undefined}
        accessibilityHint="Opens the Metronome."
        onPress={onOpen}
        style={styles.status}
      >
        <View style={styles.light}>
          <Animated.View style={[styles.halo, fadingThroughBar]} />
          <View style={styles.dot} />
        </View>
        <View style={styles.lines}>
          {readout && (
            <View style={styles.line}>
              <NoteGlyph note={readout.beat} size={18} />
              <Text variant="value">= {formatBpm(readout.bpm)}</Text>
            </View>
          )}
          <View style={styles.line}>
            <Text variant="caption" fit>
              Click is playing{readout && ` · ${describeBar(readout)}`}
            </Text>
            <Icon name="chevron-forward" size={14} color={colors.textSecondary} />
          </View>
        </View>
      </Touchable>
      <View style={!cramped && styles.stop}>
        <Button
          label="Stop"
          spokenLabel="Stop the click"
          icon="stop"
          look="primary"
          iconOnly={cramped}
          once="stop"
          onPress={metronome.stop}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.accentMuted,
    backgroundColor: colors.accentTint,
  },
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  light: { width: LIGHT, height: LIGHT, padding: LIGHT / 4 },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: LIGHT,
    backgroundColor: withOpacity(colors.accent, 0.5),
  },
  dot: { flex: 1, borderRadius: LIGHT, backgroundColor: colors.accent },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stop: { width: 2 * sizes.button },
});
