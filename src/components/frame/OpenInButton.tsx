import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { pitchLink } from '@/src/data/fields/pitchFields';
import type { HandoverKind } from '@/src/data/handovers';
import type { ModuleId } from '@/src/data/modules';
import type { SpelledPitch } from '@/src/theory/pitch/spelledPitch';
import { Button, type ButtonLook } from '../ui/Button';

interface Result {
  from: ModuleId;
  kind: HandoverKind;
  /**
   * Unrounded, as the receiving field would read it. Tones have commas between them, and a scale
   * goes by its root. One that is slow to write out can wait for the tap.
   */
  value: string | (() => string);
  /** How its frequencies are spelled. */
  pitches?: SpelledPitch[];
  /** The same for people: '♩ = 133.333'. */
  summary: string;
  /** The click track that leads to a tempo, which is offered too. */
  track?: string;
  /** The meter that a tempo is in. */
  meter?: string;
  /** The Hz of an interval's notes, which are offered too. */
  strings?: string;
}

/** Opens the sheet that lists where a result can go. */
export function offerHandovers({ value, pitches = [], ...rest }: Result): void {
  const names = pitches.map((pitch) => pitchLink({ ...pitch, cents: 0 })).join(',');
  const params = { ...rest, names, value: typeof value === 'string' ? value : value() };
  router.navigate({ pathname: '/open-in', params });
}

interface Props extends Result {
  iconOnly?: boolean;
  look?: ButtonLook;
  disabled?: boolean;
  flex?: number;
}

export function OpenInButton({ iconOnly, look, disabled, flex, ...result }: Props): ReactNode {
  return (
    <Button
      label="Open in…"
      icon="open-outline"
      iconOnly={iconOnly}
      look={look}
      disabled={disabled}
      flex={flex}
      onPress={() => offerHandovers(result)}
    />
  );
}
