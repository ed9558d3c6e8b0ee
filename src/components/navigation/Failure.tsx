import { router, useNavigation, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useSilence } from '@/src/hooks/useSilence';
import { Button } from '../ui/Button';
import { DeadEnd } from './DeadEnd';

interface Props extends ErrorBoundaryProps {
  children?: ReactNode;
}

/** Stands in for whatever failed to render, be it the whole app. */
export function Failure({ retry, children }: Props): ReactNode {
  const silence = useSilence();
  // The Stop button went with the screen.
  useEffect(() => silence(), [silence]);

  return (
    <DeadEnd
      title="Something went wrong"
      detail="Sesqui ran into a problem. Your saved data is safe."
    >
      <Button label="Try again" look="primary" onPress={retry} />
      {children}
    </DeadEnd>
  );
}

/** Stands in for one screen, while the stack around it lives on. */
export function ScreenFailure(props: ErrorBoundaryProps): ReactNode {
  const isAboveHome = useNavigation().canGoBack();
  return (
    <Failure {...props}>
      {isAboveHome && <Button label="Back to Home" onPress={() => router.dismissTo('/')} />}
    </Failure>
  );
}
