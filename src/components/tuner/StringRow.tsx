import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHeard } from '@/src/hooks/tuner/useHeard';
import { useLayout } from '@/src/hooks/useLayout';
import type { ReferenceTone } from '@/src/hooks/tuner/useReferenceTone';
import type { PitchListener } from '@/src/services/audio/pitchListener';
import { colors, sizes, spacing, withOpacity } from '@/src/theme';
import { formatFixed } from '@/src/theory/format';
import type { TunerSetup } from '@/src/theory/pitch/tunerReading';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const WIDEST_STRING = 160;

interface Props {
  width: number;
  listener: PitchListener;
  setup: TunerSetup;
  tone: ReferenceTone;
}

export function StringRow({ width, listener, setup, tone }: Props): ReactNode {
  const { compact } = useLayout();
  const litIndex = useHeard(listener, ({ reading, live }) => (live ? reading?.stringIndex : null));
  const inTune = useHeard(listener, ({ reading }) => reading?.inTune);
  const litColor = inTune ? colors.green : colors.accent;
  const lowestHz = Math.min(...setup.strings.map(({ hz }) => hz));

  const gap = compact ? spacing.xs : spacing.md;
  const count = setup.strings.length;
  const fitsOneRow = count * (sizes.touchTarget + gap) - gap <= width;
  const across = fitsOneRow ? count : Math.ceil(count / 2);
  const stringWidth = Math.min(WIDEST_STRING, Math.floor((width + gap) / across - gap));

  return (
    <View style={[styles.row, { gap }]}>
      {setup.strings.map(({ midi, name, hz }, stringIndex) => {
        const title = `String ${count - stringIndex}`;
        const lit = stringIndex === litIndex;
        const sounding = stringIndex === tone.sounding?.stringIndex;
        return (
          <Touchable
            key={stringIndex}
            accessibilityLabel={`${title}, ${name}, ${formatFixed(hz, 2)} Hz`}
            accessibilityHint={sounding ? 'Stops its tone' : 'Plays its tone'}
            accessibilityState={{ selected: lit }}
            onPress={() => (sounding ? tone.stop() : tone.play({ stringIndex, midi }))}
            style={[
              styles.string,
              { width: stringWidth },
              lit && { borderColor: litColor, backgroundColor: withOpacity(litColor, 0.15) },
            ]}
          >
            {!compact && <Text variant="label">{title}</Text>}
            <Text variant={compact ? 'value' : 'figure'} color={lit ? litColor : undefined} fit>
              {name}
            </Text>
            <Text variant="smallNumber" fit>
              {formatFixed(hz, 2)}
            </Text>
            <View style={styles.foot}>
              {sounding ? (
                <Icon name="volume-high" size={14} />
              ) : (
                <View
                  style={[
                    styles.gauge,
                    {
                      height: 1 + (3 * lowestHz) / hz,
                      backgroundColor: lit ? litColor : colors.line,
                    },
                  ]}
                />
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  string: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: sizes.radius,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  foot: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', height: 14 },
  gauge: { width: '60%', borderRadius: 2 },
});
