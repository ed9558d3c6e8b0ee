import type { ReactNode } from 'react';
import { durationInputs } from '@/src/data/modules/duration';
import { useCueSound } from '@/src/hooks/hits/useCueSound';
import { useTempoSearch } from '@/src/hooks/hits/useTempoSearch';
import { useLayout } from '@/src/hooks/useLayout';
import { useStored } from '@/src/hooks/useStored';
import { DurationViewSwitch } from '../duration/DurationViewSwitch';
import { ModuleFrame } from '../frame/ModuleFrame';
import { Hint } from '../ui/Hint';
import { CueActions } from './CueActions';
import { CueControls } from './CueControls';
import { hitRows } from './hitRows';
import { HitsStage } from './HitsStage';
import { ListButtons } from './ListButtons';
import { cueMidiFile, cueText } from './sharing';
import { TempoPages } from './TempoPages';
import { TempoTable } from './TempoTable';
import { MIDI_HINT } from './words';

/** Duration's view of a film cue: its hits, and the tempos that catch them. */
export function HitsView(): ReactNode {
  const values = useStored(durationInputs);
  const { wide, cramped, stageWidth } = useLayout();
  const search = useTempoSearch();
  const fit = search.selected;
  const sound = useCueSound(fit);

  return (
    <ModuleFrame
      moduleId="duration"
      shareText={fit && (() => cueText(fit))}
      shareFiles={fit ? [{ format: 'MIDI', make: () => cueMidiFile(fit) }] : []}
      viewSwitch={<DurationViewSwitch />}
      stage={<HitsStage search={search} playhead={sound.playhead} />}
      controls={
        <>
          <CueControls />
          {!wide && fit && <TempoPages search={search} />}
        </>
      }
      rows={[
        ...hitRows(values, fit, stageWidth, cramped),
        <ListButtons key="buttons" />,
        ...(fit ? [<Hint key="midi">{MIDI_HINT}</Hint>] : []),
      ]}
      list={wide ? <TempoTable search={search} /> : undefined}
      actions={<CueActions fit={fit} sound={sound} />}
    />
  );
}
