import { useServices } from '@/src/context/services';
import { showConfirmation, showError } from '@/src/services/toasts';
import { commitDrafts } from './openDrafts';

/** `summary` names what was copied, where the text is too long for the toast. */
export function useCopy(): (text: string, summary?: string) => void {
  const { sharing } = useServices();
  return (text, summary) => {
    commitDrafts();
    sharing.copy(text).then(
      () => showConfirmation(`Copied ${summary ?? text}`),
      () => showError('Couldn’t copy that. Try again.'),
    );
  };
}
