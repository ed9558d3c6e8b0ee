import { useEffect, useState } from 'react';
import type { PitchListener } from '@/src/services/audio/pitchListener';
import type { TunerReading } from '@/src/theory/pitch/tunerReading';

const REFRESH_SECONDS = 0.5;

/** The reading for VoiceOver, which is renewed only twice a second while one note goes on. */
export function useSpokenReading(listener: PitchListener): TunerReading | null {
  const [reading, setReading] = useState(() => listener.latest().reading);

  useEffect(() => {
    let spoken = listener.latest();
    return listener.subscribe((heard) => {
      const goesOn =
        heard.live && spoken.live && heard.reading?.target.hz === spoken.reading?.target.hz;
      if (goesOn && heard.seconds < spoken.seconds + REFRESH_SECONDS) return;
      spoken = heard;
      setReading(heard.reading);
    });
  }, [listener]);

  return reading;
}
