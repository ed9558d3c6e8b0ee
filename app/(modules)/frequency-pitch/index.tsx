import { useDeferredValue, type ReactNode } from 'react';
import { FieldCell } from '@/src/components/editor/FieldCell';
import { ModuleFrame } from '@/src/components/frame/ModuleFrame';
import { OpenInButton } from '@/src/components/frame/OpenInButton';
import { LinkedFields } from '@/src/components/frequency-pitch/LinkedFields';
import { Neighbors } from '@/src/components/frequency-pitch/Neighbors';
import { PitchStage } from '@/src/components/frequency-pitch/PitchStage';
import { frequencyPitchText } from '@/src/components/frequency-pitch/shareText';
import { Button } from '@/src/components/ui/Button';
import { PlayButton } from '@/src/components/ui/PlayButton';
import { Outdated } from '@/src/components/ui/Outdated';
import { SectionBar } from '@/src/components/ui/SectionBar';
import { ValueGrid } from '@/src/components/ui/ValueGrid';
import { frequencyPitchInputs } from '@/src/data/modules/frequencyPitch';
import { appSettings } from '@/src/data/settings';
import { useHapticTick } from '@/src/hooks/useHapticTick';
import { useInputs } from '@/src/hooks/useInputs';
import { useNotation } from '@/src/hooks/useNotation';
import { useLinkedDraft } from '@/src/hooks/frequency-pitch/useLinkedDraft';
import { usePitchSound } from '@/src/hooks/frequency-pitch/usePitchSound';
import { useCopy } from '@/src/hooks/useCopy';
import { formatHz, isAudible } from '@/src/theory/pitch/frequency';
import { noteAt } from '@/src/theory/pitch/spelledNote';
import { spellFrequency } from '@/src/theory/pitch/spelledPitch';

export default function FrequencyPitchScreen(): ReactNode {
  const [{ a4Hz }, change] = useInputs(frequencyPitchInputs);
  const draft = useLinkedDraft();
  const notation = useNotation(a4Hz);
  const { heldTone, strike } = usePitchSound();
  const copy = useCopy();
  const tick = useHapticTick();
  const note = noteAt(draft.value, notation);
  const { hz } = note;
  // The fields are typed in on this screen, so the drawings and the table yield to them.
  const drawn = useDeferredValue(note);
  const refused = draft.message !== null;

  function pressKey(key: number): void {
    tick();
    change({ frequency: { midi: key, cents: 0 } });
    strike();
  }

  return (
    <ModuleFrame
      moduleId="frequency-pitch"
      shareText={refused ? null : () => frequencyPitchText(note, a4Hz)}
      stage={
        <Outdated when={refused} grows>
          <PitchStage
            note={drawn}
            reference={notation}
            onPressNote={strike}
            onPressKey={pressKey}
          />
        </Outdated>
      }
      controls={
        <>
          <SectionBar title="Linked fields" note="Edit one and the others follow" />
          <LinkedFields draft={draft} note={note} />
          <ValueGrid>
            <FieldCell inputs={frequencyPitchInputs} name="a4Hz" />
            <FieldCell inputs={appSettings} name="spelling" />
          </ValueGrid>
        </>
      }
      details={
        <Outdated when={refused}>
          <Neighbors nearest={drawn.nearest} reference={notation} />
        </Outdated>
      }
      actions={
        <>
          <PlayButton sound={heldTone} disabled={refused || !isAudible(hz)} flex={1} />
          <Button
            label="Copy"
            icon="copy-outline"
            disabled={refused}
            flex={1}
            onPress={() => copy(formatHz(hz), `${formatHz(hz)} Hz`)}
          />
          <OpenInButton
            from="frequency-pitch"
            kind="frequency"
            value={String(hz)}
            pitches={[spellFrequency(draft.value, notation)]}
            summary={`${formatHz(hz)} Hz`}
            disabled={refused || !isAudible(hz)}
            flex={0.5}
          />
        </>
      }
    />
  );
}
