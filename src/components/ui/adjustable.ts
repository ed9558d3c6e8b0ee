import type { AccessibilityProps } from 'react-native';

/** Props that let a VoiceOver user step a view's value by swiping up or down. */
export function adjustable(onStep: (direction: 1 | -1) => void): AccessibilityProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
