import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme';
import { formatCount } from '@/src/theory/format';
import type { PlacedHit } from '@/src/theory/time/cue/fit';
import { Icon } from '../ui/Icon';
import type { Column } from '../ui/Table';
import { Text } from '../ui/Text';
import { ErrorGauge } from './ErrorGauge';
import { beatFigure, errorWords } from './words';

const BADGE = 22;

/** A line of the list of hits. */
export interface ListedHit {
  number: number;
  title: string;
  /** As it is shown at the frame rate. */
  timecode: string;
  /** Why its timecode is wrong. */
  problem: string | null;
  /** At the selected tempo, if there is one. */
  placed: PlacedHit | undefined;
  toleranceFrames: number;
}

function NumberBadge({ number, problem, placed }: ListedHit): ReactNode {
  if (problem) return <Icon name="alert-circle" size={BADGE} color={colors.error} />;
  const missed = placed?.caught === false;
  return (
    <View style={[styles.badge, missed && styles.hollow]}>
      <Text variant="smallNumber" color={missed ? colors.warning : colors.teal}>
        {number}
      </Text>
    </View>
  );
}

function Name({
  title,
  timecode,
  problem,
  withTimecode,
}: ListedHit & { withTimecode?: boolean }): ReactNode {
  return (
    <View style={styles.name}>
      <Text numberOfLines={2}>{title}</Text>
      {withTimecode && (
        <Text variant="smallNumber" color={problem ? colors.error : undefined} fit>
          {timecode}
        </Text>
      )}
      {problem !== null && (
        <Text variant="footnote" color={colors.error}>
          {problem}
        </Text>
      )}
    </View>
  );
}

function barAndBeat({ placed }: ListedHit): ReactNode {
  if (!placed) return null;
  return (
    <View style={styles.wrapping}>
      <Text variant="caption" fit style={styles.bar}>
        Bar <Text variant="smallValue">{placed.bar}</Text>
      </Text>
      <Text variant="caption" fit>
        beat <Text variant="smallValue">{beatFigure(placed)}</Text>
      </Text>
    </View>
  );
}

function framesOff({ placed, toleranceFrames }: ListedHit): ReactNode {
  if (!placed) return null;
  const { size, side } = errorWords(placed, toleranceFrames);
  return (
    <>
      <Text variant="smallValue" color={placed.caught ? undefined : colors.warning} fit>
        {size}
      </Text>
      <Text variant="caption" fit style={styles.side}>
        {side}
      </Text>
    </>
  );
}

const NUMBER: Column<ListedHit> = {
  title: '',
  width: BADGE + 2,
  cell: (hit) => <NumberBadge {...hit} />,
};

export function fullColumns(toleranceFrames: number): Column<ListedHit>[] {
  return [
    NUMBER,
    { title: 'Hit', cell: (hit) => <Name {...hit} /> },
    {
      title: 'Timecode',
      width: 104,
      cell: ({ timecode }) => timecode,
      color: ({ problem }) => (problem ? colors.error : colors.textSecondary),
    },
    { title: 'Bar', width: 44, align: 'right', cell: ({ placed }) => placed && String(placed.bar) },
    {
      title: 'Beat',
      width: 52,
      align: 'right',
      cell: ({ placed }) => placed && beatFigure(placed),
    },
    {
      title: `±${formatCount(toleranceFrames, 'frame')}`,
      width: 128,
      align: 'right',
      cell: ({ placed }) => placed && <ErrorGauge hit={placed} toleranceFrames={toleranceFrames} />,
    },
    { title: 'Frames off', width: 96, align: 'right', cell: framesOff },
  ];
}

/** For a narrow list with no tempo, where a problem needs the whole line. */
export const NAME_COLUMNS: Column<ListedHit>[] = [
  NUMBER,
  { title: 'Hit', cell: (hit) => <Name {...hit} withTimecode /> },
];

/** In a cramped window the beat wraps under the bar. */
export function narrowColumns(cramped: boolean): Column<ListedHit>[] {
  return [
    ...NAME_COLUMNS,
    { title: 'Bar and beat', width: cramped ? 68 : 126, cell: barAndBeat },
    { title: 'Frames off', width: 72, align: 'right', cell: framesOff },
  ];
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE,
    height: BADGE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BADGE / 2,
    backgroundColor: colors.tealTint,
  },
  hollow: { borderWidth: 1.5, borderColor: colors.warning, backgroundColor: colors.clear },
  name: { flex: 1 },
  wrapping: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  bar: { minWidth: 58 },
  side: { minWidth: 31 },
});
