import { fileName } from '@/src/services/sharing/fileName';
import { showError } from '@/src/services/toasts';
import type { Score } from '@/src/theory/musicxml/score';
import { writeMusicXml } from '@/src/theory/musicxml/writeMusicXml';
import type { FileShare } from './TopBar';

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
      const name = fileName(score.title, 'musicxml');
      return { name, bytes: new TextEncoder().encode(text.value) };
    },
  };
}
