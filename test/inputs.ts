import { withChange } from '@/src/data/inputs';
import { readLink, splitLink } from '@/src/data/link';
import { moduleById } from '@/src/data/modules';
import { acceptedValue } from '@/src/theory/parse/parsed';

export const REFERENCE = { a4Hz: 440, spelling: 'sharps' };

/** The inputs after each edit in turn, given as a link's parameters. A refusal throws its message. */
export function afterEdits(inputs, edits, start = inputs.initial) {
  return edits.reduce((values, params) => {
    const change = acceptedValue(readLink(inputs, params, REFERENCE, values));
    return withChange(inputs, values, change);
  }, start);
}

/** The same for a whole link, such as sesqui://metronome?bpm=90. */
export function afterLink(link, start?) {
  const { screen, params } = splitLink(link.replace('sesqui:/', ''));
  return afterEdits(moduleById(screen).inputs, [params], start);
}
