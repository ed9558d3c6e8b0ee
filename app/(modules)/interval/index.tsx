import type { ReactNode } from 'react';
import { DyadButtons } from '@/src/components/frame/DyadButtons';
import { ModuleFrame } from '@/src/components/frame/ModuleFrame';
import { BeatsSection } from '@/src/components/interval/BeatsSection';
import { CandidateLists } from '@/src/components/interval/CandidateLists';
import { IntervalControls } from '@/src/components/interval/IntervalControls';
import { IntervalStage } from '@/src/components/interval/IntervalStage';
import { RatioActions } from '@/src/components/interval/RatioActions';
import { intervalText } from '@/src/components/interval/shareText';
import { TemperedNeighbors } from '@/src/components/interval/TemperedNeighbors';
import { useIntervalStudy } from '@/src/hooks/interval/useIntervalStudy';
import { useLayout } from '@/src/hooks/useLayout';
import { transposeHz } from '@/src/theory/pitch/ratio';

export default function IntervalScreen(): ReactNode {
  const { study, form, rootHz, notes, select } = useIntervalStudy();
  const { wide } = useLayout();
  const { interval, selected } = study;
  const beatingRootHz = notes ? rootHz : null;
  const neighbors = <TemperedNeighbors cents={interval.cents} rootHz={rootHz} />;

  return (
    <ModuleFrame
      moduleId="interval"
      shareText={() => intervalText(study, notes, rootHz)}
      stage={<IntervalStage study={study} notes={notes} rootHz={rootHz} />}
      controls={<IntervalControls form={form} label={interval.label} />}
      results={<CandidateLists study={study} rootHz={rootHz} onSelect={select} />}
      details={
        <>
          {wide && neighbors}
          <BeatsSection ratio={selected} rootHz={beatingRootHz} />
          <RatioActions ratio={selected} rootHz={rootHz} />
          {!wide && neighbors}
        </>
      }
      actions={<DyadButtons rootHz={rootHz} otherHz={transposeHz(rootHz, selected)} />}
    />
  );
}
