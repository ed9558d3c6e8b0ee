import { useNavigation } from 'expo-router';
import { useRoute, type NavigationProp, type ParamListBase } from 'expo-router/react-navigation';
import { useEffectEvent, useLayoutEffect } from 'react';
import { offerUndo, showError } from '@/src/components/ui/Toasts';
import { useServices } from '@/src/context/services';
import type { Inputs, Values } from '@/src/data/inputs';
import { readLink } from '@/src/data/link';
import { appSettings } from '@/src/data/settings';
import { changeInputs, undoBackTo } from '@/src/services/storage/changeInputs';
import type { Store } from '@/src/services/storage/store';
import { commitDrafts } from './openDrafts';

export function replaceInputs(store: Store, inputs: Inputs, change: Values): void {
  const before = store.get(inputs);
  const outcome = changeInputs(store, inputs, change);
  if (!outcome.ok) showError(`Nothing was changed. ${outcome.message}`);
  else if (outcome.value.isUndoStep) {
    offerUndo('Inputs replaced', () => undoBackTo(store, inputs, before));
  }
}

/** Takes a link's values into the module's inputs, once. */
export function useLinkedInputs(inputs: Inputs): void {
  const { store } = useServices();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const { params } = useRoute();

  const takeLink = useEffectEvent(() => {
    commitDrafts();
    const change = readLink(inputs, { ...params }, store.get(appSettings), store.get(inputs));
    const problem = change.ok
      ? inputs.linkConflict?.(change.value, store.get(inputs))
      : change.message;
    if (problem) showError(`Nothing was changed. ${problem}`);
    else if (change.ok) replaceInputs(store, inputs, change.value);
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
