import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { DeadEnd } from './DeadEnd';

export function BrokenLink(): ReactNode {
  return (
    <>
      <Stack.Screen options={{ title: 'Sesqui' }} />
      <DeadEnd
        title="Nothing here"
        detail="That link doesn’t lead to anything in Sesqui. Your saved data is as it was."
      >
        <Button label="Back to Home" look="primary" onPress={() => router.dismissTo('/')} />
      </DeadEnd>
    </>
  );
}
