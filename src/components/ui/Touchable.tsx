import { use, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { DoubleTapsContext } from '@/src/context/doubleTaps';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Names an action that a double tap must do only once. */
  once?: string;
}

/** A button unless given another role. It dims while pressed, and more when disabled. */
export function Touchable({ style, disabled, once, onPress, ...rest }: Props): ReactNode {
  const isSecondTap = use(DoubleTapsContext);

  function press(tap: GestureResponderEvent): void {
    // Only a touch has the system's own timestamp. A press from a keyboard has React's.
    const atMs = tap.nativeEvent.timestamp ?? tap.timeStamp;
    if (!isSecondTap({ action: once, place: tap.nativeEvent, atMs })) onPress?.(tap);
  }

  return (
    <Pressable
      accessibilityRole="button"
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
