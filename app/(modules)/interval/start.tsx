import type { ReactNode } from 'react';
import { ChoiceList } from '@/src/components/editor/ChoiceList';
import { GeneratorForm } from '@/src/components/scale/GeneratorForm';
import { SectionBar } from '@/src/components/ui/SectionBar';
import { Sheet } from '@/src/components/ui/Sheet';
import { JUST_SCALES, TEMPERED_SCALES } from '@/src/data/knownScales';
import { intervalInputs } from '@/src/data/modules/interval';
import { useCloseSheet } from '@/src/hooks/useCloseSheet';
import { useReplaceInputs } from '@/src/hooks/useReplaceInputs';
import { useStored } from '@/src/hooks/useStored';
import { parseEqualDivision, parseHarmonicRun } from '@/src/theory/parse/generators';
import { accept } from '@/src/theory/parse/parsed';
import { degreesText } from '@/src/theory/scale/scale';

export default function StartSheet(): ReactNode {
  const { degrees: current } = useStored(intervalInputs);
  const replaceInputs = useReplaceInputs('Scale replaced');
  const close = useCloseSheet();

  function startFrom(degrees: string): void {
    close();
    replaceInputs(intervalInputs, accept({ scaleName: '', degrees, selectedDegree: 1 }));
  }

  return (
    <Sheet title="Start from" trailing={{ label: 'Cancel', onPress: close }}>
      <GeneratorForm
        title="Equal division"
        boxes={[
          { label: 'Steps', initial: '31' },
          { label: 'Period', initial: '2/1' },
        ]}
        generate={parseEqualDivision}
        onUse={(degrees) => startFrom(degreesText(degrees))}
      />
      <GeneratorForm
        title="Harmonics"
        boxes={[
          { label: 'From', initial: '8' },
          { label: 'To', initial: '16' },
        ]}
        generate={parseHarmonicRun}
        onUse={(degrees) => startFrom(degreesText(degrees))}
      />
      <SectionBar title="Just scales" />
      <ChoiceList options={JUST_SCALES} value={current} onChange={startFrom} />
      <SectionBar title="Temperaments" />
      <ChoiceList options={TEMPERED_SCALES} value={current} onChange={startFrom} />
    </Sheet>
  );
}
