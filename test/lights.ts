import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

/** The opacity of each light, in order. */
export function lights(testID) {
  const views = screen.getAllByTestId(testID, { includeHiddenElements: true });
  return views.map((view) => getAnimatedStyle(view).opacity);
}

/** Their numbers, from 1. */
export function litPulses() {
  return lights('pulse-light').flatMap((opacity, index) => (opacity === 1 ? [index + 1] : []));
}
