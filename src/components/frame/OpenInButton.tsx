import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { HandoverKind } from '@/src/data/handovers';
import type { ModuleId } from '@/src/data/modules';
import { Button } from '../ui/Button';

interface Props {
  from: ModuleId;
  kind: HandoverKind;
  /** Unrounded, as the receiving field would read it. Tones have commas between them. */
  value: string;
  /** The same for people: '♩ = 133.333'. */
  summary: string;
  disabled?: boolean;
  flex?: number;
}

export function OpenInButton({ disabled, flex, ...params }: Props): ReactNode {
  return (
    <Button
      label="Open in…"
      icon="open-outline"
      disabled={disabled}
      flex={flex}
      onPress={() => router.navigate({ pathname: '/open-in', params })}
    />
  );
}
