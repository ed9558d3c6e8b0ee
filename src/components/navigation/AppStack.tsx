import { Stack } from 'expo-router';
import { DarkTheme, ThemeProvider, type NavigationState } from 'expo-router/react-navigation';
import { useRef, type ComponentProps, type ReactNode } from 'react';
import { useServices } from '@/src/context/services';
import { MODULES } from '@/src/data/modules';
import { useLayout } from '@/src/hooks/useLayout';
import { colors } from '@/src/theme';
import { isSheet } from './routes';
import { ScreenBoundary } from './ScreenBoundary';

type ScreenOptions = Extract<ComponentProps<typeof Stack>['screenOptions'], { title?: string }>;

const theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    border: colors.border,
  },
};

function screenOptions(routeName: string): ScreenOptions {
  return {
    title: MODULES.find(({ id }) => routeName === `(modules)/${id}/index`)?.title,
    headerTintColor: colors.accent,
    headerTitleAlign: 'center',
    headerTitleStyle: { color: colors.text, fontSize: 17, fontWeight: '600' },
  };
}

function sheetOptions(compact: boolean): ScreenOptions {
  return {
    presentation: 'formSheet',
    headerShown: false,
    sheetGrabberVisible: compact,
    // On a phone the result stays in view above the sheet. An iPad's sheet floats at its own size.
    sheetAllowedDetents: compact ? [0.55, 1] : [1],
    contentStyle: { backgroundColor: colors.surface },
  };
}

export function AppStack(): ReactNode {
  const { audio } = useServices();
  const { compact } = useLayout();
  const screenKey = useRef<string>(undefined);

  function silence(): void {
    audio.stop();
    audio.stopMic();
  }

  /** A sheet blurs its screen, so stopping on blur would stop the metronome at each edit. */
  function silenceOnLeaving({ routes }: NavigationState): void {
    const key = routes.findLast((route) => !isSheet(route.name))?.key;
    if (key === screenKey.current) return;
    screenKey.current = key;
    silence();
  }

  return (
    <ThemeProvider value={theme}>
      <Stack
        screenOptions={({ route }) =>
          isSheet(route.name) ? sheetOptions(compact) : screenOptions(route.name)
        }
        screenLayout={({ children }) => (
          <ScreenBoundary onError={silence}>{children}</ScreenBoundary>
        )}
        screenListeners={{ state: ({ data }) => silenceOnLeaving(data.state) }}
      >
        <Stack.Screen name="index" options={{ title: 'Sesqui', headerShown: false }} />
      </Stack>
    </ThemeProvider>
  );
}
