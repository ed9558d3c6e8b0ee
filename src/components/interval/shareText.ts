import type { Fraction } from 'fraction.js';
import { formatDecimal, formatFixed, formatSigned } from '@/src/theory/format';
import { formatHz } from '@/src/theory/pitch/frequency';
import {
  formatError,
  type IntervalNotes,
  type IntervalStudy,
} from '@/src/theory/pitch/intervalStudy';
import type { Candidate } from '@/src/theory/pitch/justRatios';
import { describeWritten, nameAndCents } from '@/src/theory/pitch/names';
import { centsOf } from '@/src/theory/pitch/ratio';
import { formatRatio, ratioName } from '@/src/theory/pitch/ratioText';
import { beatsAgainstTempered, temperedNeighbors } from '@/src/theory/pitch/tempered';

function listOf(candidates: Candidate[]): string {
  const items = candidates.map(
    ({ ratio, errorCents }) => `${formatRatio(ratio)} (${formatError(errorCents)}¢)`,
  );
  return items.join(', ') || 'none';
}

function beatsLine(rootHz: number, ratio: Fraction): string {
  const beats = beatsAgainstTempered(rootHz, ratio);
  const lead = `Beats against 12-TET from ${formatHz(rootHz)} Hz`;
  if (!beats) return `${lead}: no low partials coincide`;
  const { root, tempered, beatHz } = beats;
  return `${lead}: ${formatFixed(beatHz, 2)} a second, between the root’s partial ${root.partial} (${formatHz(root.hz)} Hz) and the tempered note’s partial ${tempered.partial} (${formatHz(tempered.hz)} Hz)`;
}

function notesLine({ root, typed, selected }: IntervalNotes): string {
  return `From ${nameAndCents(root, 1)}: yours is ${describeWritten(typed)}; the selected is ${describeWritten(selected)}`;
}

export function intervalText(
  study: IntervalStudy,
  notes: IntervalNotes | null,
  rootHz: number,
): string {
  const { interval, selected } = study;
  const size = `${formatDecimal(interval.cents, 3)}¢`;
  const name = ratioName(selected);
  const neighbors = temperedNeighbors(interval.cents).map(
    (neighbor) => `${neighbor.name} ${formatSigned(neighbor.deviationCents, 2)}¢`,
  );
  return [
    'Interval & Tuning',
    `${interval.label === size ? size : `${interval.label} (${size})`}, prime limit ${study.primeLimit}`,
    `From 12-TET: ${neighbors.join(', ')}`,
    `Closest: ${listOf(study.closest)}`,
    `Simplest: ${listOf(study.simplest)}`,
    `Selected: ${formatRatio(selected)}, ${formatFixed(centsOf(selected), 2)}¢${name ? `, ${name}` : ''}`,
    ...(notes ? [notesLine(notes), beatsLine(rootHz, selected)] : []),
  ].join('\n');
}
