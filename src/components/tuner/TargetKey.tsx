import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, sizes, spacing, typography, withOpacity } from '@/src/theme';
import { formatFixed } from '@/src/theory/format';
import type { Target } from '@/src/theory/pitch/tunerReading';
import { FittedNumber } from '../ui/FittedNumber';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const WIDEST_KEY = 160;

interface Props {
  title: string;
  hideTitle?: boolean;
  target: Target;
  width: number;
  /** How thick a string to draw under the name. */
  thickness?: number;
  /** It is the target of the note that is being played. */
  lit: boolean;
  inTune: boolean;
  sounding: boolean;
  onPress(): void;
}

/** A string or a degree, which plays its own tone. */
export function TargetKey(props: Props): ReactNode {
  const { title, hideTitle, target, width, thickness = 0, lit, inTune, sounding, onPress } = props;
  const { compact } = useLayout();
  const litColor = inTune ? colors.green : colors.accent;
  const hz = formatFixed(target.hz, 2);
  return (
    <Touchable
      accessibilityLabel={`${title}, ${target.name}, ${hz} Hz`}
      accessibilityHint={sounding ? 'Stops its tone' : 'Plays its tone'}
      accessibilityState={{ selected: lit }}
      once={title}
      onPress={onPress}
      style={[
        styles.key,
        { width },
        lit && { borderColor: litColor, backgroundColor: withOpacity(litColor, 0.15) },
      ]}
    >
      {!hideTitle && <Text variant="label">{title}</Text>}
      <FittedNumber
        width={width - spacing.sm}
        maxSize={typography[compact ? 'value' : 'figure'].fontSize}
        color={lit ? litColor : undefined}
      >
        {target.name}
      </FittedNumber>
      <Text variant="smallNumber" fit>
        {hz}
      </Text>
      <View style={styles.foot}>
        {sounding ? (
          <Icon name="volume-high" size={14} />
        ) : (
          <View
            style={[
              styles.string,
              { height: thickness, backgroundColor: lit ? litColor : colors.line },
            ]}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderRadius: sizes.radius,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  foot: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', height: 14 },
  string: { width: '60%', borderRadius: 2 },
});
