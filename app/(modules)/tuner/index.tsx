import type { ReactNode } from 'react';
import { ModuleFrame } from '@/src/components/frame/ModuleFrame';
import { StayAwake } from '@/src/components/frame/StayAwake';
import { MicNotice } from '@/src/components/microphone/MicNotice';
import { AimBanner } from '@/src/components/tuner/AimBanner';
import { OwnTargetControls } from '@/src/components/tuner/OwnTargetControls';
import { ReferenceButton } from '@/src/components/tuner/ReferenceButton';
import { tunerText } from '@/src/components/tuner/shareText';
import { Trace } from '@/src/components/tuner/Trace';
import { TunerControls } from '@/src/components/tuner/TunerControls';
import { TunerStage } from '@/src/components/tuner/TunerStage';
import { Button } from '@/src/components/ui/Button';
import { tunerInputs } from '@/src/data/modules/tuner';
import { hasOwnTargets, tunerSetup } from '@/src/data/tunerState';
import { usePitchReference } from '@/src/hooks/usePitchReference';
import { useReferenceTone } from '@/src/hooks/tuner/useReferenceTone';
import { useStored } from '@/src/hooks/useStored';
import { useTrace } from '@/src/hooks/tuner/useTrace';
import { useTunerMic } from '@/src/hooks/tuner/useTunerMic';

export default function TunerScreen(): ReactNode {
  const state = useStored(tunerInputs);
  const { spelling } = usePitchReference();
  const setup = tunerSetup(state, spelling);
  const { status, inUse, listener, toggle } = useTunerMic(setup);
  const recent = useTrace(listener);
  const tone = useReferenceTone();

  return (
    <ModuleFrame
      moduleId="tuner"
      shareText={() => tunerText(state, setup, listener.latest().reading)}
      viewSwitch={state.instrumentId !== 'chromatic' && <AimBanner />}
      stage={<TunerStage status={status} listener={listener} setup={setup} tone={tone} />}
      controls={hasOwnTargets(state) ? <OwnTargetControls /> : <TunerControls setup={setup} />}
      details={<Trace toleranceCents={state.toleranceCents} recent={recent} />}
      aboveActions={status === 'denied' && <MicNotice meanwhile="Reference tones still play." />}
      actions={
        <>
          {(inUse || tone.sounding) && <StayAwake />}
          <Button
            label={inUse ? 'Stop listening' : 'Start listening'}
            icon={inUse ? 'mic-off-outline' : 'mic-outline'}
            look="primary"
            flex={2}
            once="listen"
            onPress={toggle}
          />
          <ReferenceButton listener={listener} setup={setup} tone={tone} />
        </>
      }
    />
  );
}
