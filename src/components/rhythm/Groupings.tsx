import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { equivalentGroupings } from '@/src/theory/time/rhythm/groupings';
import type { TimedNote } from '@/src/theory/time/rhythm/timing';
import { formatTuplet } from '@/src/theory/time/rhythm/tree';
import { describeGrouping, describeNesting } from '@/src/theory/time/rhythm/words';
import { NoteGlyph } from '../notation/NoteGlyph';
import { Row } from '../ui/Row';
import { SectionBar } from '../ui/SectionBar';
import { Text } from '../ui/Text';
import { levelColor } from './levelColor';

interface Props {
  notes: TimedNote[];
}

export function Groupings({ notes }: Props): ReactNode {
  return (
    <>
      <SectionBar title="Equivalent groupings" />
      {equivalentGroupings(notes).map((grouping, index) => (
        <Row key={index} label={describeGrouping(grouping)}>
          <View style={styles.glyph}>
            <NoteGlyph note={grouping.written} size={22} color={levelColor(grouping.inside)} />
          </View>
          <Text variant="caption" style={styles.nesting}>
            of {describeNesting(grouping.inside)}
          </Text>
          <Text variant="number">
            {grouping.n === grouping.m ? 'plain' : formatTuplet(grouping)}
          </Text>
          <View style={styles.glyph}>
            <NoteGlyph note={grouping.value} size={22} />
          </View>
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  glyph: { width: 18 },
  nesting: { flex: 1 },
});
