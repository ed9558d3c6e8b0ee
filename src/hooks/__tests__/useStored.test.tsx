import { act, render } from '@testing-library/react-native';
import { NavigationContext } from 'expo-router/react-navigation';
import { useLayoutEffect } from 'react';
import { ServicesContext } from '@/src/context/services';
import { appSettings } from '@/src/data/settings';
import { createStore } from '@/src/services/storage/store';
import { createFakeStorage } from '@/test/storage.fake';
import { useStored } from '../useStored';

function Reader({ onDrawn }) {
  const { a4Hz } = useStored(appSettings);
  useLayoutEffect(() => {
    onDrawn(a4Hz);
  });
  return null;
}

it('draws a change in the sheet before the screen under it', async () => {
  const store = createStore(createFakeStorage());
  const drawn = [];
  render(
    <ServicesContext value={{ store }}>
      <NavigationContext value={{ isFocused: () => false }}>
        <Reader onDrawn={(hz) => drawn.push(`screen ${hz}`)} />
      </NavigationContext>
      <NavigationContext value={{ isFocused: () => true }}>
        <Reader onDrawn={(hz) => drawn.push(`sheet ${hz}`)} />
      </NavigationContext>
    </ServicesContext>,
  );

  await act(() => store.set(appSettings, { ...appSettings.initial, a4Hz: 415 }));

  expect(drawn).toEqual(['screen 440', 'sheet 440', 'sheet 415', 'screen 415']);
});
