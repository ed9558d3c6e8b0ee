import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '@/src/hooks/useLayout';
import type { LiveMoment } from '@/src/hooks/useModulationSound';
import { spacing } from '@/src/theme';
import type { MatrixCell } from '@/src/theory/time/tempoMatrix';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Inset } from '../ui/Inset';
import { SectionBar } from '../ui/SectionBar';
import { Text } from '../ui/Text';
import { PivotStrip } from './PivotStrip';

interface Props {
  cell: MatrixCell;
  moment: LiveMoment;
  onContinue(): void;
}

export function HowItSounds({ cell, moment, onContinue }: Props): ReactNode {
  const { wide } = useLayout();
  const content = (
    <>
      <PivotStrip pivot={cell} moment={moment} />
      <Button
        label="Continue from here"
        icon="return-down-forward"
        once="continue"
        disabled={cell.outOfRange}
        onPress={onContinue}
      />
      {cell.outOfRange && <Text variant="caption">This tempo is outside 20–400 BPM.</Text>}
    </>
  );

  return (
    <>
      {wide && <SectionBar title="How it sounds" />}
      <Inset>{wide ? <Card style={styles.card}>{content}</Card> : content}</Inset>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
