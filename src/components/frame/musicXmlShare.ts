import { showError } from '@/src/services/toasts';
import type { Score } from '@/src/theory/musicxml/score';
import { writeMusicXml } from '@/src/theory/musicxml/writeMusicXml';
import type { FileShare } from './TopBar';

/** On iOS, on Windows, or in a file's URL. */
const UNFIT_FOR_FILE_NAMES = /[/\\:*?"<>|#%\0-\x1f]/g;

/** For `shareFiles`. The file is named after the score. */
export function musicXmlShare(makeScore: () => Score): FileShare {
  return {
    format: 'MusicXML',
    make() {
      const score = makeScore();
      const text = writeMusicXml(score);
      if (!text.ok) {
        showError(text.message);
        return null;
      }
      const name = `${score.title.replace(UNFIT_FOR_FILE_NAMES, '-')}.musicxml`;
      return { name, bytes: new TextEncoder().encode(text.value) };
    },
  };
}
