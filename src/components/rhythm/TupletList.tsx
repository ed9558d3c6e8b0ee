import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RhythmEditing } from '@/src/hooks/rhythm/useRhythm';
import { colors, seriesColors, spacing } from '@/src/theme';
import { formatTuplet } from '@/src/theory/time/rhythm/tree';
import { describeExtent, describeTuplet } from '@/src/theory/time/rhythm/words';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { MoreButton } from '../ui/RowButtons';
import { SectionBar } from '../ui/SectionBar';
import { Text } from '../ui/Text';

interface Props {
  editing: RhythmEditing;
}

/** The tuplets as an outline. */
export function TupletList({ editing }: Props): ReactNode {
  const { timed, tuplet: selected, select } = editing;
  return (
    <>
      <SectionBar title="Tuplets" />
      {timed.tuplets.map((tuplet) => {
        const level = tuplet.inside.length;
        return (
          <Row
            key={tuplet.path.join()}
            label={`Level ${level + 1}, ${describeTuplet(tuplet)}`}
            selected={tuplet === selected}
            onPress={() => select(tuplet)}
            accessory={
              <MoreButton
                label={`Change ${describeTuplet(tuplet)}`}
                onPress={() => {
                  select(tuplet);
                  router.navigate('/rhythm/tuplet');
                }}
              />
            }
          >
            {level > 0 && (
              <View style={{ marginLeft: (level - 1) * spacing.lg }}>
                <Icon name="return-down-forward" size={16} color={colors.label} />
              </View>
            )}
            <Text variant="value" color={seriesColors[level]}>
              {formatTuplet(tuplet.item)}
            </Text>
            <Text variant="caption" style={styles.extent}>
              {describeExtent(tuplet)}
            </Text>
          </Row>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  extent: { flex: 1 },
});
