import { useEffect, useState } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  openingViewport,
  viewportLimits,
  type Viewport,
  type ViewportLimits,
} from '@/src/dsp/spectrum/viewport';

/** Long enough for a coarse picture to be finished before the next one is asked for. */
const FOLLOW_MS = 150;

export interface ViewportState {
  /** Set this to move the view. What is drawn follows it on the UI thread. */
  live: SharedValue<Viewport>;
  /** Catches up a few times a second. It decides which columns and labels there are to draw. */
  recent: Viewport;
  limits: ViewportLimits;
}

export function useViewport(durationMs: number, sampleRate: number): ViewportState {
  const limits = viewportLimits(durationMs, sampleRate);
  const [recent, setRecent] = useState(() => openingViewport(limits));
  const [hasMoved, setHasMoved] = useState(false);
  const live = useSharedValue(recent);

  useAnimatedReaction(
    () => live.get(),
    () => scheduleOnRN(setHasMoved, true),
  );

  useEffect(() => {
    if (!hasMoved) return;
    // An interval, since during a drag `hasMoved` can be set again before React sees it cleared.
    const timer = setInterval(() => {
      setHasMoved(false);
      setRecent(live.get());
    }, FOLLOW_MS);
    return () => clearInterval(timer);
  }, [hasMoved, live]);

  return { live, recent, limits };
}
