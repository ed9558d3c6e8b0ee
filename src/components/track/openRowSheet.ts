import { router } from 'expo-router';

/** An index just past the last row opens a new one. */
export function openRowSheet(index: number): void {
  router.navigate({ pathname: '/metronome/row', params: { index } });
}
