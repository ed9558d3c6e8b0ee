import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ratioInputs } from '@/src/data/modules/ratio';
import { useLayout } from '@/src/hooks/useLayout';
import { useCopy } from '@/src/hooks/useCopy';
import { colors, spacing } from '@/src/theme';
import { isAudible } from '@/src/theory/pitch/frequency';
import { describeSound, type RatioResult } from '@/src/theory/pitch/ratioResult';
import { abridgeRatio, formatRatio } from '@/src/theory/pitch/ratioText';
import { FieldCell } from '../editor/FieldCell';
import { OpenInButton } from '../frame/OpenInButton';
import { NoteReadout } from '../notation/NoteReadout';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface Props {
  result: RatioResult;
}

/** Where the result sounds from, and the ways to take it elsewhere. */
export function ResultActions({ result }: Props): ReactNode {
  const { compact } = useLayout();
  const copy = useCopy();
  const summary = abridgeRatio(result.ratio);
  const allDigits = (): string => formatRatio(result.ratio);

  return (
    <View style={!compact && styles.row}>
      <View style={[styles.row, !compact && styles.filling]}>
        <View style={styles.root}>
          <FieldCell inputs={ratioInputs} name="root" />
        </View>
        {isAudible(result.rootHz) && isAudible(result.note.hz) ? (
          <NoteReadout label="Resulting note" note={result.note} color={colors.accent} />
        ) : (
          <Text variant="caption" style={styles.sound}>
            {describeSound(result)}
          </Text>
        )}
      </View>
      <View style={[styles.buttons, !compact && styles.besideRoot]}>
        <Button
          label="Copy"
          icon="copy-outline"
          flex={1}
          onPress={() => copy(allDigits(), summary)}
        />
        <OpenInButton
          from="ratio"
          kind="ratio"
          value={allDigits}
          strings={`${result.rootHz},${result.note.hz}`}
          pitches={[result.root, result.note.unrounded]}
          summary={summary}
          flex={1}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  filling: { flex: 1 },
  sound: { flex: 1, marginRight: spacing.lg },
  root: { flexDirection: 'row', width: 116 },
  buttons: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  besideRoot: { width: 290 },
});
