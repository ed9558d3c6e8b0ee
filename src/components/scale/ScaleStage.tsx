import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { intervalInputs } from '@/src/data/modules/interval';
import { useLayout } from '@/src/hooks/useLayout';
import { openEditor } from '@/src/services/navigation/routes';
import { colors, sizes, spacing } from '@/src/theme';
import { formatCount, formatFixed } from '@/src/theory/format';
import { degreeLabel, ROOT } from '@/src/theory/scale/scale';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ScaleGraph } from './ScaleGraph';

interface Props extends ComponentProps<typeof ScaleGraph> {
  title: string;
}

export function ScaleStage({ title, ...graph }: Props): ReactNode {
  const { degrees, litNumber } = graph;
  const { compact, wide } = useLayout();
  const lit = degrees[litNumber - 1] ?? ROOT;

  return (
    <View style={[styles.stage, wide && styles.growing]}>
      <View style={[styles.heading, !compact && styles.roomy]}>
        <Touchable
          accessibilityLabel="Name"
          accessibilityValue={{ text: title }}
          onPress={() => openEditor(intervalInputs, 'scaleName')}
          style={styles.scale}
        >
          <View style={styles.title}>
            <Text
              variant={compact ? 'title' : 'largeTitle'}
              numberOfLines={1}
              style={styles.shrinking}
            >
              {title}
            </Text>
            <Icon name="create-outline" size={16} color={colors.label} />
          </View>
          <Text variant="label">
            {compact ? 'Against 12-TET' : `${formatCount(degrees.length, 'degree')} against 12-TET`}
          </Text>
        </Touchable>
        <View accessible style={styles.degree}>
          <Text variant={compact ? 'figure' : 'headline'} fit>
            {degreeLabel(lit)}
          </Text>
          <Text variant="label">
            {litNumber === 0 ? 'Root' : `Degree ${litNumber} · ${formatFixed(lit.cents, 1)}¢`}
          </Text>
        </View>
      </View>
      <ScaleGraph {...graph} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { paddingVertical: spacing.xs },
  growing: { flexGrow: 1 },
  shrinking: { flexShrink: 1 },
  heading: {
    flexDirection: 'row',
    gap: spacing.lg,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  roomy: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  scale: { flex: 1 },
  title: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  degree: { maxWidth: '55%', alignItems: 'flex-end', justifyContent: 'space-between' },
});
