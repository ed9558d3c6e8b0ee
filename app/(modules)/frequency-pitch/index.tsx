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
import { SectionBar } from '@/src/components/ui/SectionBar';
import { ValueGrid } from '@/src/components/ui/ValueGrid';
import { frequencyPitchInputs } from '@/src/data/modules/frequencyPitch';
import { appSettings } from '@/src/data/settings';
import { useHapticTick } from '@/src/hooks/useHapticTick';
import { useInputs } from '@/src/hooks/useInputs';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { usePitchSound } from '@/src/hooks/frequency-pitch/usePitchSound';
import { useSharing } from '@/src/hooks/useSharing';
import { formatHz, frequencyToHz, isAudible, readFrequency } from '@/src/theory/pitch/frequency';

export default function FrequencyPitchScreen(): ReactNode {
  const [{ frequency, a4Hz }, change] = useInputs(frequencyPitchInputs);
  const reference = { a4Hz, spelling: usePitchReference().spelling };
  const { heldTone, strike } = usePitchSound();
  const { copy } = useSharing();
  const tick = useHapticTick();
  const hz = frequencyToHz(frequency, a4Hz);
  // The fields are typed in on this screen, so the drawings and the table yield to them.
  const { midi, cents } = readFrequency(useDeferredValue(frequency), a4Hz);

  function pressKey(key: number): void {
    tick();
    change({ frequency: { midi: key, cents: 0 } });
    strike();
  }

  return (
    <ModuleFrame
      moduleId="frequency-pitch"
      shareText={() => frequencyPitchText(hz, reference)}
      stage={
        <PitchStage
          midi={midi}
          cents={cents}
          reference={reference}
          onPressNote={strike}
          onPressKey={pressKey}
        />
      }
      controls={
        <>
          <SectionBar title="Linked fields" note="Edit one and the others follow" />
          <LinkedFields
            frequency={frequency}
            reference={reference}
            onChange={(next) => change({ frequency: next })}
          />
          <ValueGrid>
            <FieldCell inputs={frequencyPitchInputs} name="a4Hz" />
            <FieldCell inputs={appSettings} name="spelling" />
          </ValueGrid>
        </>
      }
      details={<Neighbors midi={midi} cents={cents} reference={reference} />}
      actions={
        <>
          <PlayButton sound={heldTone} disabled={!isAudible(hz)} flex={1} />
          <Button
            label="Copy"
            icon="copy-outline"
            flex={1}
            onPress={() => copy(formatHz(hz), `${formatHz(hz)} Hz`)}
          />
          <OpenInButton
            from="frequency-pitch"
            kind="frequency"
            value={String(hz)}
            summary={`${formatHz(hz)} Hz`}
            disabled={!isAudible(hz)}
            flex={0.5}
          />
        </>
      }
    />
  );
}
