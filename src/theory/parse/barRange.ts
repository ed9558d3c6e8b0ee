import { formatRange } from '../format';
import { inRange } from '../range';
import type { Outline } from '../time/track/outline';
import type { BarRange } from '../time/track/run';
import { accept, refuse, type Parsed } from './parsed';
import { tidy } from './tidy';

const BAR_NUMBER = /^(?:bars?|mm?\.?)? ?(\d{1,2},\d{3}|\d+)$/;
/** A mark with a dash in it needs its brackets. */
const TWO_PLACES = /^(\[[^\]]*\]|[^-]+?) ?(?:-|\.{2,3}|…|\bto\b) ?(.+)$/;
const MAX_LENGTH = 100;

interface Place extends BarRange {
  mark?: string;
}

/** A number is a bar if the track has that many, and [142] is always a mark. */
function findPlace(text: string, { barCount, sections }: Outline): Place | undefined {
  const bar = Number(BAR_NUMBER.exec(text)?.[1].replace(',', ''));
  if (inRange(bar, { min: 1, max: barCount })) return { firstBar: bar, lastBar: bar };
  const name = text.replace(/^\[ ?| ?\]$/g, '');
  return sections.find(({ mark }) => tidy(mark).toLowerCase() === name);
}

function askForPlace({ barCount, sections }: Outline): string {
  const orMark = sections.length > 0 ? ', or a mark' : '';
  return `Use a bar from ${formatRange({ min: 1, max: barCount })}${orMark}.`;
}

/** @example parseBar('21', outline), parseBar('C', outline) // 21 */
export function parseBar(text: string, outline: Outline): Parsed<number> {
  const place = findPlace(tidy(text).toLowerCase(), outline);
  return place ? accept(place.firstBar) : refuse(askForPlace(outline));
}

/** Reads 21–36 or one bar. A mark alone is its section, and B–D stops where D begins. */
export function parseBarRange(text: string, outline: Outline): Parsed<BarRange> {
  const typed = tidy(text).toLowerCase().slice(0, MAX_LENGTH);
  const only = findPlace(typed, outline);
  if (only) return accept({ firstBar: only.firstBar, lastBar: only.lastBar });

  const [from, to] =
    TWO_PLACES.exec(typed)
      ?.slice(1)
      .map((part) => findPlace(part, outline)) ?? [];
  if (!from || !to) return refuse(askForPlace(outline));
  const lastBar = to.mark ? to.firstBar - 1 : to.lastBar;
  return lastBar < from.firstBar
    ? refuse('Put the earlier place first.')
    : accept({ firstBar: from.firstBar, lastBar });
}
