import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, sizes, spacing } from '@/src/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const config: ToastConfig = {
  // A hidden toast stays mounted, where a keyboard could still reach its Undo.
  success: ({ text1, props, isVisible }) => (
    <Message
      icon="checkmark-circle"
      color={colors.green}
      text={text1}
      onUndo={isVisible ? props.onUndo : undefined}
    />
  ),
  error: ({ text1 }) => <Message icon="alert-circle" color={colors.error} text={text1} />,
};

const AT_ONCE = { type: 'timing', duration: 0 } as const;

/** The overlay keeps toasts above native sheets. */
export function Toasts(): ReactNode {
  const { top } = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  return (
    <View style={styles.layer}>
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
        <Toast
          config={config}
          topOffset={top + spacing.xs}
          animationConfig={reducedMotion ? AT_ONCE : undefined}
        />
      </FullWindowOverlay>
    </View>
  );
}

interface MessageProps {
  icon: IconName;
  color: string;
  text: string | undefined;
  onUndo?(): void;
}

function Message({ icon, color, text, onUndo }: MessageProps): ReactNode {
  function undo(): void {
    Toast.hide();
    onUndo?.();
  }

  return (
    <View style={styles.message}>
      <Icon name={icon} color={color} />
      <Text numberOfLines={4} style={styles.text}>
        {text}
      </Text>
      {onUndo && (
        <Touchable accessibilityLabel="Undo that" once="undo" hitSlop={spacing.md} onPress={undo}>
          <Text variant="strong" color={colors.accent} style={styles.undo}>
            Undo
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, right: 0 },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.border,
  },
  text: { flexShrink: 1 },
  undo: { paddingLeft: spacing.sm },
});
