import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { colors } from '@/src/theme';

const BAR_LEVELS_DB = [-66, -58, -50, -42, -34, -26, -18, -10];

interface Props {
  /** Relative to full scale. */
  levelDb: SharedValue<number>;
}

export function LevelLights({ levelDb }: Props): ReactNode {
  return (
    <View aria-hidden style={styles.lights}>
      {BAR_LEVELS_DB.map((litFromDb) => (
        <Bar key={litFromDb} levelDb={levelDb} litFromDb={litFromDb} />
      ))}
    </View>
  );
}

interface BarProps extends Props {
  litFromDb: number;
}

function Bar({ levelDb, litFromDb }: BarProps): ReactNode {
  const light = useAnimatedStyle(() => ({
    backgroundColor: levelDb.get() >= litFromDb ? colors.green : colors.border,
  }));
  return <Animated.View style={[styles.bar, light]} />;
}

const styles = StyleSheet.create({
  lights: { flexDirection: 'row', gap: 2 },
  bar: { width: 4, height: 14, borderRadius: 1 },
});
