import { equalDivision, harmonicRun } from '../scale/generate';
import { MAX_DEGREES, type Degree } from '../scale/scale';
import { parseDegree } from './degrees';
import { parseNumber } from './number';
import { accept, refuse, type Parsed } from './parsed';

function parseWholeNumber(text: string, min: number, max: number): Parsed<number> {
  return parseNumber(text, { unit: '', integer: true, min, max });
}

export function parseEqualDivision(stepsText: string, periodText: string): Parsed<Degree[]> {
  const steps = parseWholeNumber(stepsText, 1, MAX_DEGREES);
  if (!steps.ok) return refuse(`Steps: ${steps.message}`);
  const period = parseDegree(periodText);
  if (!period.ok) return refuse(`Period: ${period.message}`);
  if (period.value.cents === 0) return refuse('Period: A unison can’t be divided. Try 2/1.');
  return accept(equalDivision(steps.value, period.value));
}

export function parseHarmonicRun(firstText: string, lastText: string): Parsed<Degree[]> {
  const first = parseWholeNumber(firstText, 1, MAX_DEGREES);
  if (!first.ok) return refuse(`From: ${first.message}`);
  const last = parseWholeNumber(lastText, first.value + 1, first.value + MAX_DEGREES);
  return last.ok ? accept(harmonicRun(first.value, last.value)) : refuse(`To: ${last.message}`);
}
