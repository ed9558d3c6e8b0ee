import type { ReactNode } from 'react';
import { formatValue } from '@/src/data/fields/formatValue';
import { intervalInputs } from '@/src/data/modules/interval';
import { accidentalsField, appSettings } from '@/src/data/settings';
import { useLayout } from '@/src/hooks/useLayout';
import { useNotation } from '@/src/hooks/useNotation';
import type { Sound } from '@/src/hooks/useSound';
import { openEditor } from '@/src/services/navigation/routes';
import { colors, spacing, typography } from '@/src/theme';
import { formatHz } from '@/src/theory/pitch/frequency';
import { degreeLabel, periodOf, type Degree } from '@/src/theory/scale/scale';
import { FieldCell } from '../editor/FieldCell';
import { FittedNumber } from '../ui/FittedNumber';
import { SectionBar } from '../ui/SectionBar';
import { SwitchRow } from '../ui/SwitchRow';
import { ValueCell, ValueGrid } from '../ui/ValueGrid';

interface Props {
  degrees: Degree[];
  rootHz: number;
  drone: Sound;
}

export function ScaleParameters({ degrees, rootHz, drone }: Props): ReactNode {
  const { wide } = useLayout();
  const root = <FieldCell inputs={intervalInputs} name="scaleRoot" />;
  const accidentals = <AccidentalsCell />;

  return wide ? (
    <>
      <SectionBar title="Scale" note={`Repeats at ${degreeLabel(periodOf(degrees))}`} />
      <ValueGrid>
        {root}
        <ValueCell
          label="Hz"
          value={formatHz(rootHz)}
          onPress={() => openEditor(intervalInputs, 'scaleRoot')}
        />
        {accidentals}
      </ValueGrid>
      <SwitchRow
        label="Drone"
        detail="Hold the root under each degree"
        value={drone.playing}
        onChange={drone.toggle}
      />
    </>
  ) : (
    <ValueGrid>
      {root}
      {accidentals}
      <ValueCell
        label="Drone"
        value={drone.playing ? 'On' : 'Off'}
        color={drone.playing ? colors.accent : colors.label}
        onPress={drone.toggle}
      />
    </ValueGrid>
  );
}

/** “Helmholtz–Ellis” is too long for a third of the panel at the usual size. */
function AccidentalsCell(): ReactNode {
  const notation = useNotation();
  const { panelWidth } = useLayout();
  const name = formatValue(accidentalsField, notation.accidentals, notation);
  return (
    <ValueCell
      label={accidentalsField.label}
      value={name}
      picture={
        <FittedNumber width={panelWidth / 3 - spacing.md} maxSize={typography.value.fontSize}>
          {name}
        </FittedNumber>
      }
      onPress={() => openEditor(appSettings, 'accidentals')}
    />
  );
}
