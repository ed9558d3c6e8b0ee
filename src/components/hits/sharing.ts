import { fileName } from '@/src/services/sharing/fileName';
import type { SharedFile } from '@/src/services/sharing/sharing';
import { columnsText } from '@/src/theory/columns';
import { formatCount } from '@/src/theory/format';
import { cueMidi } from '@/src/theory/time/cue/cueMidi';
import { missedHits, type CueFit } from '@/src/theory/time/cue/fit';
import { formatMeter } from '@/src/theory/time/meter';
import { formatTimecode, rateName } from '@/src/theory/time/timecode';
import { beatFigure, describePlace, describeStart, tempoFigure } from './words';

export function cueText(fit: CueFit): string {
  const { hits, rateId, meter, toleranceFrames } = fit;
  const caught = hits.length - missedHits(fit).length;
  return [
    'Duration: Hits',
    `♩ = ${tempoFigure(fit)} in ${formatMeter(meter)}, at ${rateName(rateId)} fps`,
    describeStart(fit),
    `${caught} of ${formatCount(hits.length, 'hit')} within ${formatCount(toleranceFrames, 'frame')}`,
    '',
    ...hits.map(
      (hit) =>
        `${formatTimecode(hit.timecode, rateId)} ${hit.title}: ${describePlace(hit, toleranceFrames)}`,
    ),
  ].join('\n');
}

/** All but the first two columns are figures, so the rows paste back in as a spotting list. */
export function hitColumns(fit: CueFit): string {
  const rows = fit.hits.map((hit) => [
    hit.title,
    formatTimecode(hit.timecode, fit.rateId),
    hit.bar,
    beatFigure(hit),
    Number(hit.errorFrames.toFixed(2)),
    fit.bpm,
    fit.startShiftFrames,
  ]);
  return columnsText([
    ['Hit', 'Timecode', 'Bar', 'Beat', 'Frames late', 'BPM', 'Start moved'],
    ...rows,
  ]);
}

export function cueMidiFile(fit: CueFit): SharedFile {
  // Files shows a colon in a name as a slash.
  const title = `Cue ${fit.start.replace(/:/g, '.')} at ${tempoFigure(fit)}`;
  return { name: fileName(title, 'mid'), bytes: cueMidi(title, fit) };
}
