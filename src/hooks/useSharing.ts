import type { GestureResponderEvent } from 'react-native';
import { useServices } from '@/src/context/services';
import { showConfirmation, showError } from '@/src/services/toasts';
import { commitDrafts } from './openDrafts';

interface SharingActions {
  /** `summary` names what was copied, where the text is too long for the toast. */
  copy(text: string, summary?: string): void;
  shareFile(name: string, bytes: Uint8Array<ArrayBuffer>, tap: GestureResponderEvent): void;
}

export function showShareError(): void {
  showError('Couldn’t share that. Try again.');
}

export function useSharing(): SharingActions {
  const { sharing } = useServices();
  return {
    copy(text, summary) {
      commitDrafts();
      sharing.copy(text).then(
        () => showConfirmation(`Copied ${summary ?? text}`),
        () => showError('Couldn’t copy that. Try again.'),
      );
    },
    shareFile: (name, bytes, tap) =>
      sharing.shareFile(name, bytes, Number(tap.nativeEvent.target)).catch(showShareError),
  };
}
