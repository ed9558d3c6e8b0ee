import { Circle } from '@shopify/react-native-skia';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { formatPulses } from '@/src/data/fields/streamFields';
import type { PolyrhythmSetup } from '@/src/data/modules/polyrhythm';
import { pulsesOf, type Stream } from '@/src/data/streams';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, sizes, spacing } from '@/src/theme';
import { describeComposite, type Composite } from '@/src/theory/time/polyrhythm';
import { Drawing } from '../drawing/Drawing';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AttackNumbers, CoincidenceMarks } from './AttackMarks';
import { Hand } from './Hand';
import { PulseCounts } from './PulseCounts';
import { GuideCircles, StreamShapes } from './StreamShapes';
import { layOutWheel } from './wheel';

const VIEW_WORDS = { nested: 'nested polygons', circle: 'polygons on one circle', rings: 'rings' };
/** A longer title would reach the wheel from its corner, so it gets a line of its own. */
const LONGEST_IN_CORNER = 7;

interface Props {
  streams: Stream[];
  composite: Composite;
  view: PolyrhythmSetup['view'];
  playing: boolean;
  playhead: SharedValue<number | null>;
}

export function CycleStage({ streams, composite, view, playing, playhead }: Props): ReactNode {
  const { wide, compact } = useLayout();
  const pulses = pulsesOf(streams);
  const title = formatPulses(streams);
  const margin = compact ? 20 : 44;

  return (
    <View style={wide ? styles.filling : { height: compact ? 276 : 460 }}>
      <Touchable
        accessibilityLabel="Pulses per cycle"
        accessibilityValue={{ text: title }}
        onPress={() => router.navigate('/polyrhythm/pulses')}
        style={[styles.title, title.length <= LONGEST_IN_CORNER && styles.inCorner]}
      >
        <PulseCounts streams={streams} separator=":" variant={compact ? 'value' : 'figure'} />
        {!compact && <Text variant="label">Pulses per cycle</Text>}
      </Touchable>
      <Drawing
        label={`${pulses.join(' against ')} as ${VIEW_WORDS[view]}: ${describeComposite(composite)}`}
        style={styles.drawing}
      >
        {({ width, height }) => {
          const center = { x: width / 2, y: height / 2 };
          const wheel = layOutWheel(center, Math.min(center.x, center.y) - margin, pulses, view);
          return (
            <>
              <GuideCircles wheel={wheel} />
              {playing && <Hand wheel={wheel} streams={streams} playhead={playhead} />}
              <Circle c={center} r={4} color={colors.text} />
              <StreamShapes wheel={wheel} streams={streams} asRings={view === 'rings'} />
              <CoincidenceMarks wheel={wheel} composite={composite} />
              {!compact && <AttackNumbers wheel={wheel} composite={composite} />}
            </>
          );
        }}
      </Drawing>
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1, minHeight: 320 },
  drawing: { flex: 1 },
  title: {
    alignSelf: 'flex-start',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  inCorner: { position: 'absolute', zIndex: 1 },
});
