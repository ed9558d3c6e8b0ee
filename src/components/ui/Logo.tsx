import { Image } from 'expo-image';
import type { ReactNode } from 'react';

interface Props {
  size: number;
}

export function Logo({ size }: Props): ReactNode {
  return <Image source={require('@/assets/logo.png')} style={{ width: size, height: size }} />;
}
