import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, spacing } from '@/src/theme';
import { formatList } from '@/src/theory/format';
import { formatHz } from '@/src/theory/pitch/frequency';
import { FIT_CENTS, type ImpliedFundamental } from '@/src/theory/pitch/impliedFundamental';
import { nameAndCents } from '@/src/theory/pitch/names';
import type { Spelled } from '@/src/theory/pitch/spelledNote';
import { HZ_RANGE } from '@/src/theory/range';
import { Card } from '../ui/Card';
import { Hint } from '../ui/Hint';
import { Icon } from '../ui/Icon';
import { Inset } from '../ui/Inset';
import { Row } from '../ui/Row';
import { SectionBar } from '../ui/SectionBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FundamentalsTable } from './FundamentalsTable';
import { PlayToneButton } from './PlayToneButton';
import { offerFrequency } from './toneRows';
import { describeFundamental } from './toneText';

const NONE = `None: no fundamental from ${HZ_RANGE.min} Hz up has a partial that close to every input. Try the chord an octave higher.`;

interface Props {
  fundamentals: Spelled<ImpliedFundamental>[];
}

export function Fundamentals({ fundamentals }: Props): ReactNode {
  const { wide } = useLayout();
  const Found = wide ? InFull : Folded;
  return (
    <>
      <SectionBar title="Implied fundamental" note={`Within ${FIT_CENTS} cents`} />
      {fundamentals.length === 0 ? <Hint>{NONE}</Hint> : <Found fundamentals={fundamentals} />}
    </>
  );
}

function InFull({ fundamentals: [first, ...lower] }: Props): ReactNode {
  return (
    <>
      <Inset>
        <Card style={styles.card}>
          <Touchable
            accessibilityLabel={`Implied fundamental ${describeFundamental(first)}`}
            onPress={() => offerFrequency(first)}
            style={styles.filling}
          >
            <View style={styles.line}>
              <Text variant="headline" color={colors.teal} fit>
                {formatHz(first.hz)} Hz
              </Text>
              <Text variant="figure">{nameAndCents(first.nearest)}</Text>
            </View>
            <Text variant="caption">
              The inputs are its partials {formatList(first.harmonics)}.
            </Text>
          </Touchable>
          <View style={styles.besideHeadline}>
            <PlayToneButton hz={first.hz} subject="the implied fundamental" />
          </View>
        </Card>
      </Inset>
      <SectionBar title="Next lower" />
      {lower.length > 0 ? (
        <FundamentalsTable fundamentals={lower} />
      ) : (
        <Hint>{`None from ${HZ_RANGE.min} Hz up.`}</Hint>
      )}
    </>
  );
}

/** One line, which unfolds into the list of them all. */
function Folded({ fundamentals }: Props): ReactNode {
  const [expanded, setExpanded] = useState(false);
  const [first] = fundamentals;
  return (
    <>
      <Row
        label={`Implied fundamental ${describeFundamental(first)}. ${expanded ? 'Hide' : 'Show'} the lower ones`}
        onPress={() => setExpanded(!expanded)}
      >
        <View style={[styles.filling, styles.line, styles.folded]}>
          <Text variant="figure" color={colors.teal}>
            {formatHz(first.hz)} Hz <Text variant="value">{nameAndCents(first.nearest)}</Text>
          </Text>
          <Text variant="caption">partials {first.harmonics.join(':')}</Text>
        </View>
        <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={16} color={colors.label} />
      </Row>
      {expanded && <FundamentalsTable fundamentals={fundamentals} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingRight: 0 },
  besideHeadline: { paddingTop: spacing.xs },
  filling: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  folded: { paddingVertical: spacing.md },
});
