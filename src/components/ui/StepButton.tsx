import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHapticTick } from '@/src/hooks/useHapticTick';
import { useUndoStep } from '@/src/hooks/useUndoStep';
import { colors } from '@/src/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const REPEAT_MS = 90;

interface Props {
  /** What it changes, for VoiceOver. */
  subject: string;
  direction: 1 | -1;
  onStep(direction: 1 | -1): void;
  size?: number;
}

/** One half of a stepper. It repeats while held. */
export function StepButton({ subject, direction, onStep, size = 56 }: Props): ReactNode {
  const [held, setHeld] = useState(false);
  const tick = useHapticTick();
  const hold = useUndoStep();

  function step(): void {
    tick();
    onStep(direction);
  }

  const repeat = useEffectEvent(() => hold.add(step));
  useEffect(() => {
    if (!held) return;
    const timer = setInterval(() => repeat(), REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);

  return (
    <Touchable
      accessibilityLabel={`${direction > 0 ? 'Increase' : 'Decrease'} ${subject}`}
      onPress={step}
      onPressIn={hold.start}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      style={[styles.button, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <Icon name={direction > 0 ? 'add' : 'remove'} size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.border },
});
