import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  FAMILIES,
  familyName,
  harmonicSeriesInputs,
  SERIES_MODES,
} from '@/src/data/modules/harmonicSeries';
import { useInputs } from '@/src/hooks/useInputs';
import { useLayout } from '@/src/hooks/useLayout';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { openEditor } from '@/src/services/navigation/routes';
import { colors } from '@/src/theme';
import { formatHz, frequencyToHz } from '@/src/theory/pitch/frequency';
import { detunedName } from '@/src/theory/pitch/names';
import { FieldCell } from '../editor/FieldCell';
import { Chip, ChipRow } from '../ui/Chip';
import { Inset } from '../ui/Inset';
import { SectionBar } from '../ui/SectionBar';
import { Segments } from '../ui/Segments';
import { ValueCell, ValueGrid } from '../ui/ValueGrid';

/** The panel and a cramped window have no room for “Subharmonic” in a third of a row. */
export function SeriesControls(): ReactNode {
  const { wide, cramped } = useLayout();
  return wide || cramped ? (
    <>
      {wide && <SectionBar title="Series" />}
      <PanelValues />
      {wide && <SectionBar title="Highlight a family" />}
      <FamilyChips twoAcross={cramped} />
    </>
  ) : (
    <>
      <ValueGrid>
        <FieldCell inputs={harmonicSeriesInputs} name="fundamental" />
        <FieldCell inputs={harmonicSeriesInputs} name="mode" />
        <FieldCell inputs={harmonicSeriesInputs} name="partials" />
      </ValueGrid>
      <FamilyChips />
    </>
  );
}

function editFundamental(): void {
  openEditor(harmonicSeriesInputs, 'fundamental');
}

/** With the mode on a row of its own, there is room for the fundamental both as a pitch and in Hz. */
function PanelValues(): ReactNode {
  const [{ fundamental, mode }, change] = useInputs(harmonicSeriesInputs);
  const reference = usePitchReference();
  const hz = frequencyToHz(fundamental, reference.a4Hz);
  return (
    <>
      <View style={styles.ruled}>
        <Inset>
          <Segments
            label="Series"
            options={SERIES_MODES}
            value={mode}
            onChange={(next) => change({ mode: next })}
          />
        </Inset>
      </View>
      <ValueGrid>
        <ValueCell
          label="Fundamental"
          value={detunedName(fundamental, reference, 1)}
          onPress={editFundamental}
        />
        <ValueCell label="Hz" value={formatHz(hz)} onPress={editFundamental} />
        <FieldCell inputs={harmonicSeriesInputs} name="partials" />
      </ValueGrid>
    </>
  );
}

interface ChipsProps {
  twoAcross?: boolean;
}

function FamilyChips({ twoAcross }: ChipsProps): ReactNode {
  const [{ family, mode }, change] = useInputs(harmonicSeriesInputs);
  return (
    <Inset>
      <ChipRow>
        {FAMILIES.map((each) => (
          <View key={each} style={[styles.chip, twoAcross && styles.twoAcross]}>
            <Chip
              label={familyName(each, mode)}
              selected={each === family}
              onPress={() => change({ family: each === family ? 'none' : each })}
            />
          </View>
        ))}
      </ChipRow>
    </Inset>
  );
}

const styles = StyleSheet.create({
  ruled: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  chip: { flexGrow: 1 },
  twoAcross: { flexBasis: '40%' },
});
