import { inRange } from '@/src/theory/range';
import { textAt, type Bytes } from './bytes';
import type { AudioFormat } from './headers/format';
import { m4aFormat } from './headers/m4a';
import { oggFormat } from './headers/ogg';
import { streamFormat } from './headers/streams';
import { aiffFormat, cafFormat, wavFormat } from './headers/uncompressed';

// A header that claims anything outside these is corrupt.
const SAMPLE_RATES = { min: 1000, max: 768_000 };
const CHANNEL_COUNTS = { min: 1, max: 32 };

function claimedFormat(file: Bytes): AudioFormat | null {
  // Each container names itself in one of its first three four-letter words.
  const [first, second, third] = [0, 4, 8].map((offset) => textAt(file, offset, 4));
  if (first === 'caff') return cafFormat(file);
  if (first === 'OggS') return oggFormat(file);
  if (second === 'ftyp') return m4aFormat(file);
  if (third === 'WAVE') return wavFormat(file);
  if (third === 'AIFF' || third === 'AIFC') return aiffFormat(file, third);
  return streamFormat(file);
}

/** What a file holds, by its header and whatever its name. Null unless it is a supported kind. */
export function audioFormat(file: Bytes): AudioFormat | null {
  const format = claimedFormat(file);
  if (!format) return null;
  const { sampleRate, channelCount } = format;
  return inRange(sampleRate, SAMPLE_RATES) && inRange(channelCount, CHANNEL_COUNTS) ? format : null;
}
