import * as KeepAwake from 'expo-keep-awake';
import { useEffect } from 'react';

/** Call it before `launch`. It gives a function that tells whether the screen is held awake. */
export function watchKeepAwake() {
  let holders = 0;
  jest.spyOn(KeepAwake, 'useKeepAwake').mockImplementation(function useHold() {
    useEffect(() => {
      holders += 1;
      return () => {
        holders -= 1;
      };
    }, []);
  });
  return () => holders > 0;
}
