import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { colors } from '@/src/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, size = 20, color = colors.accent }: Props): ReactNode {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
