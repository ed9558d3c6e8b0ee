import { useNavigation } from 'expo-router';
import { useRoute, type NavigationProp, type ParamListBase } from 'expo-router/react-navigation';
import { useEffectEvent, useLayoutEffect } from 'react';
import { showError } from '@/src/components/ui/Toasts';
import { useServices } from '@/src/context/services';
import type { Inputs } from '@/src/data/inputs';
import { readLink } from '@/src/data/link';
import { appSettings } from '@/src/data/settings';
import { changeInputs } from '@/src/services/storage/changeInputs';

/** Takes a link's values into the module's inputs, once. */
export function useLinkedInputs(inputs: Inputs): void {
  const { store } = useServices();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const { params } = useRoute();

  const takeLink = useEffectEvent(() => {
    const change = readLink(inputs, { ...params }, store.get(appSettings), store.get(inputs));
    const problem = change.ok
      ? inputs.linkConflict?.(change.value, store.get(inputs))
      : change.message;
    if (problem) showError(`Nothing was changed. ${problem}`);
    else if (change.ok) changeInputs(store, inputs, change.value);
  });

  useLayoutEffect(() => {
    if (Object.keys(params ?? {}).length === 0) return;
    takeLink();
    // Left on the route, the values would come back through the paywall and undo later edits. They
    // go once the stack reports their arrival: any sooner, a stack that is mounting restores them.
    const stopListening = navigation.addListener('state', () => {
      stopListening();
      navigation.replaceParams({});
    });
    return stopListening;
  }, [navigation, params]);
}
