import { fittedName } from '@/src/data/recordName';
import { describeDegrees } from '@/src/data/scaleSetup';
import { fileName } from '@/src/services/sharing/fileName';
import type { SharedFile } from '@/src/services/sharing/sharing';
import { formatFixed } from '@/src/theory/format';
import type { Frequency } from '@/src/theory/pitch/frequency';
import { describeFrequency, describeWritten } from '@/src/theory/pitch/names';
import type { Notation } from '@/src/theory/pitch/spelledNote';
import { degreeNote } from '@/src/theory/scale/degreeNote';
import { keyboardMapText, scalaText } from '@/src/theory/scale/scalaFiles';
import type { Degree } from '@/src/theory/scale/scale';

export function scaleText(
  title: string,
  degrees: Degree[],
  root: Frequency,
  notation: Notation,
): string {
  const lines = degrees.map((degree, index) => {
    const note = describeWritten(degreeNote(root, degree, notation));
    return `${index + 1}: ${degree.text} = ${formatFixed(degree.cents, 2)}¢, ${note}`;
  });
  return [
    title,
    describeDegrees(degrees),
    `Root: ${describeFrequency(root, notation)}`,
    '',
    ...lines,
  ].join('\n');
}

export function scalaFile(title: string, degrees: Degree[]): SharedFile {
  const name = fileName(fittedName(title), 'scl');
  return {
    name,
    bytes: new TextEncoder().encode(scalaText(name, { description: title, degrees })),
  };
}

export function keyboardMapFile(
  title: string,
  degrees: Degree[],
  rootHz: number,
  a4Hz: number,
): SharedFile {
  const text = keyboardMapText(degrees.length, rootHz, a4Hz);
  return { name: fileName(fittedName(title), 'kbm'), bytes: new TextEncoder().encode(text) };
}
