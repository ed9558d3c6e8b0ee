import type { ReactNode } from 'react';
import { useCueSound } from '@/src/hooks/hits/useCueSound';
import { useTempoSearch } from '@/src/hooks/hits/useTempoSearch';
import { useLayout } from '@/src/hooks/useLayout';
import { ViewSwitch } from '../duration/ViewSwitch';
import { ModuleFrame } from '../frame/ModuleFrame';
import { CueActions } from './CueActions';
import { CueControls } from './CueControls';
import { HitList } from './HitList';
import { HitsStage } from './HitsStage';
import { ListButtons } from './ListButtons';
import { cueMidiFile, cueText } from './sharing';
import { TempoPages } from './TempoPages';
import { TempoTable } from './TempoTable';

/** Duration's view of a film cue: its hits, and the tempos that catch them. */
export function HitsView(): ReactNode {
  const { wide } = useLayout();
  const search = useTempoSearch();
  const fit = search.selected;
  const sound = useCueSound(fit);

  return (
    <ModuleFrame
      moduleId="duration"
      shareText={fit && (() => cueText(fit))}
      shareFiles={fit ? [{ format: 'MIDI', make: () => cueMidiFile(fit) }] : []}
      viewSwitch={<ViewSwitch />}
      stage={<HitsStage search={search} playhead={sound.playhead} />}
      controls={
        <>
          <CueControls />
          {!wide && fit && <TempoPages search={search} />}
        </>
      }
      results={
        <>
          <HitList fit={fit} />
          <ListButtons />
        </>
      }
      list={wide ? <TempoTable search={search} /> : undefined}
      actions={<CueActions fit={fit} sound={sound} />}
    />
  );
}
