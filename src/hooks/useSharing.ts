import type { GestureResponderEvent } from 'react-native';
import { showConfirmation, showError } from '@/src/components/ui/Toasts';
import { useServices } from '@/src/context/services';
import { commitDrafts } from './openDrafts';

interface SharingActions {
  /** `summary` names what was copied, where the text is too long for the toast. */
  copy(text: string, summary?: string): void;
  shareText(text: string, tap: GestureResponderEvent): void;
  shareFile(name: string, bytes: Uint8Array<ArrayBuffer>, tap: GestureResponderEvent): void;
}

function anchorOf(tap: GestureResponderEvent): number {
  return Number(tap.nativeEvent.target);
}

function showShareError(): void {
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
    shareText: (text, tap) => sharing.shareText(text, anchorOf(tap)).catch(showShareError),
    shareFile: (name, bytes, tap) =>
      sharing.shareFile(name, bytes, anchorOf(tap)).catch(showShareError),
  };
}
