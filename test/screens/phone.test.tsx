import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { MODULES } from '@/src/data/modules';
import { launch } from '../launch';

it('gives every tile of Home its subtitle', async () => {
  await launch('/', { device: 'iphone' });
  for (const { blurb } of MODULES) expect(screen.getByText(blurb)).toBeOnTheScreen();
});

it('goes back only on a swipe from the edge', async () => {
  await launch('/metronome', { device: 'iphone' });
  const top = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  expect(top.props.fullScreenSwipeEnabled).toBe(false);
});
