import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { useStrike } from '@/src/hooks/useStrike';
import { colors, spacing } from '@/src/theme';
import { formatSigned } from '@/src/theory/format';
import { isAudible } from '@/src/theory/pitch/frequency';
import { isInFamily, type Family, type SeriesPartial } from '@/src/theory/pitch/harmonicSeries';
import { pitchName } from '@/src/theory/pitch/names';
import { GrandStaff, type StaffNote } from '../notation/GrandStaff';
import { Text } from '../ui/Text';
import { centsColor, describePartial } from './partialLook';

const SMALL = { height: 156, space: 9 };
const MEDIUM = { height: 250, space: 13 };
const LARGE = { height: 330, space: 16, minColumnWidth: 54 };
/** Where sixteen partials fit the large staff. */
const LARGE_FROM = 970;

interface PartialNote {
  number: number;
  note: StaffNote;
}

/** The audible partials. A hook, so that the notes outlast a change of selection. */
function usePartialNotes(series: SeriesPartial[], family: Family): PartialNote[] {
  const { compact } = useLayout();
  const reference = usePitchReference();
  const strike = useStrike();

  function toNote(partial: SeriesPartial): StaffNote {
    const { number, hz, midi, cents } = partial;
    const highlighted = isInFamily(number, family);
    const color = highlighted ? colors.accent : colors.text;
    const name = compact ? null : pitchName(midi, reference.spelling);
    return {
      midi,
      color,
      label: `Play ${describePartial(partial, highlighted, reference)}`,
      onPress: () => strike(hz),
      caption: <Caption number={number} name={name} cents={cents} color={color} />,
    };
  }

  return series
    .filter(({ hz }) => isAudible(hz))
    .map((partial) => ({ number: partial.number, note: toNote(partial) }));
}

interface Props {
  series: SeriesPartial[];
  family: Family;
  selected: number[];
}

export function SeriesStaff({ series, family, selected }: Props): ReactNode {
  const { compact, stageWidth } = useLayout();
  const tabletSize = stageWidth < LARGE_FROM ? MEDIUM : LARGE;
  const notes = usePartialNotes(series, family).map(({ number, note }) => ({
    ...note,
    selected: selected.includes(number),
  }));
  return (
    <View style={styles.stage}>
      <GrandStaff notes={notes} {...(compact ? SMALL : tabletSize)} />
    </View>
  );
}

interface CaptionProps {
  number: number;
  name: string | null;
  cents: number;
  color: string;
}

function Caption({ number, name, cents, color }: CaptionProps): ReactNode {
  return (
    <View style={styles.caption}>
      <Text variant="number" color={color}>
        {number}
      </Text>
      {name !== null && <Text variant="smallNumber">{name}</Text>}
      <Text variant="smallNumber" color={centsColor(cents)}>
        {formatSigned(cents, 0)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', padding: spacing.sm },
  caption: { alignItems: 'center', gap: 3 },
});
