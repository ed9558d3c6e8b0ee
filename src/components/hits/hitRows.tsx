import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { cueOf, type CueValues } from '@/src/data/cueSetup';
import { formatCount } from '@/src/theory/format';
import { parseHitFrames } from '@/src/theory/parse/hit';
import { hitTitle } from '@/src/theory/time/cue/cue';
import type { CueFit } from '@/src/theory/time/cue/fit';
import { formatTimecode } from '@/src/theory/time/timecode';
import { MoreButton } from '../ui/RowButtons';
import { SectionBar } from '../ui/SectionBar';
import { tableRows } from '../ui/Table';
import { fullColumns, NAME_COLUMNS, narrowColumns, type ListedHit } from './listColumns';
import { describePlace } from './words';

const FULL_COLUMNS_FROM = 700;

function listHits(values: CueValues, fit: CueFit | null): ListedHit[] {
  const cue = cueOf(values);
  return values.hits.map((hit, index) => {
    const frames = cue && !fit ? parseHitFrames(hit.timecode, cue) : null;
    return {
      number: index + 1,
      title: hitTitle(hit, index + 1),
      timecode: cue ? formatTimecode(hit.timecode, cue.rateId) : hit.timecode,
      problem: frames?.ok === false ? frames.message : null,
      placed: fit?.hits[index],
      toleranceFrames: values.tolerance,
    };
  });
}

function describe({ title, timecode, problem, placed, toleranceFrames }: ListedHit): string {
  const place = placed && describePlace(placed, toleranceFrames);
  return [title, timecode, problem, place].filter(Boolean).join(', ');
}

function editHit(number: number): void {
  router.navigate({ pathname: '/duration/hit', params: { index: number - 1 } });
}

function EditButton({ title, number }: ListedHit): ReactNode {
  return <MoreButton label={`Edit ${title}`} onPress={() => editHit(number)} />;
}

/** The list of hits, under its section bar. */
export function hitRows(
  values: CueValues,
  fit: CueFit | null,
  width: number,
  cramped: boolean,
): ReactElement[] {
  const table = {
    items: listHits(values, fit),
    describe,
    onPress: (hit: ListedHit) => editHit(hit.number),
  };
  const count = formatCount(values.hits.length, 'hit');

  if (width < FULL_COLUMNS_FROM) {
    return [
      <SectionBar key="title" title="Hits" note={fit ? 'frames early or late' : count} />,
      ...tableRows({
        ...table,
        columns: fit ? narrowColumns(cramped) : NAME_COLUMNS,
        hideHeader: true,
      }),
    ];
  }
  const note = fit ? `${count} in ${formatCount(fit.barCount, 'bar')}` : count;
  return [
    <SectionBar key="title" title="Hits" note={note} />,
    ...tableRows({
      ...table,
      columns: fullColumns(values.tolerance),
      hideHeader: values.hits.length === 0,
      accessory: (hit) => <EditButton {...hit} />,
    }),
  ];
}
