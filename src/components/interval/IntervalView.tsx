import type { ReactNode } from 'react';
import { intervalInputs } from '@/src/data/modules/interval';
import { intervalViewField } from '@/src/data/modules/intervalScale';
import { useIntervalStudy } from '@/src/hooks/interval/useIntervalStudy';
import { useLayout } from '@/src/hooks/useLayout';
import { transposeHz } from '@/src/theory/pitch/ratio';
import { DyadButtons } from '../frame/DyadButtons';
import { ModuleFrame } from '../frame/ModuleFrame';
import { ViewSwitch } from '../frame/ViewSwitch';
import { BeatsSection } from './BeatsSection';
import { CandidateLists } from './CandidateLists';
import { IntervalControls } from './IntervalControls';
import { IntervalStage } from './IntervalStage';
import { RatioActions } from './RatioActions';
import { intervalText } from './shareText';
import { TemperedNeighbors } from './TemperedNeighbors';

/** Interval & Tuning's view of one interval. */
export function IntervalView(): ReactNode {
  const { study, form, rootHz, notes, select } = useIntervalStudy();
  const { wide } = useLayout();
  const { interval, selected } = study;
  const beatingRootHz = notes ? rootHz : null;
  const neighbors = <TemperedNeighbors cents={interval.cents} rootHz={rootHz} />;

  return (
    <ModuleFrame
      moduleId="interval"
      shareText={() => intervalText(study, notes, rootHz)}
      viewSwitch={<ViewSwitch inputs={intervalInputs} options={intervalViewField.options} />}
      stage={<IntervalStage study={study} notes={notes} rootHz={rootHz} />}
      controls={<IntervalControls form={form} label={interval.label} />}
      results={<CandidateLists study={study} rootHz={rootHz} onSelect={select} />}
      details={
        <>
          {wide && neighbors}
          <BeatsSection ratio={selected} rootHz={beatingRootHz} />
          <RatioActions study={study} rootHz={rootHz} notes={notes} />
          {!wide && neighbors}
        </>
      }
      actions={<DyadButtons rootHz={rootHz} otherHz={transposeHz(rootHz, selected)} />}
    />
  );
}
