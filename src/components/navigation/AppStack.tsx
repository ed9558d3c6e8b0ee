import { Stack } from 'expo-router';
import { DarkTheme, ThemeProvider } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, type ComponentProps, type ReactNode } from 'react';
import { canOpen } from '@/src/data/entitlement';
import { MODULES } from '@/src/data/modules';
import { useIncomingLinks } from '@/src/hooks/navigation/useIncomingLinks';
import { usePaywallOnLock } from '@/src/hooks/navigation/usePaywallOnLock';
import { useScreenInView } from '@/src/hooks/navigation/useScreenInView';
import { useEntitlement } from '@/src/hooks/useEntitlement';
import { useLayout } from '@/src/hooks/useLayout';
import { useSilence } from '@/src/hooks/useSilence';
import { METRONOME_SOUND } from '@/src/services/audio/metronomePlayer';
import {
  isSheet,
  moduleOfScreen,
  moduleRoute,
  PAYWALL_ROUTE,
} from '@/src/services/navigation/routes';
import { withdrawUndo } from '@/src/services/toasts';
import { colors, typography } from '@/src/theme';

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

function screenOptions(routeName: string, cramped: boolean): ScreenOptions {
  const module = moduleOfScreen(routeName);
  return {
    title: cramped ? module?.name : module?.title,
    // Left unset, a screen that follows a sheet is presented as a modal, with no Back button.
    presentation: 'card',
    // On iOS 26 a swipe anywhere would go back, against a dial, a slider or a picture.
    fullScreenGestureEnabled: false,
    headerTintColor: colors.accent,
    headerTitleAlign: 'center',
    headerTitleStyle: typography.title,
  };
}

/** These keep one height, so that a new row moves no button from under the finger. */
const LIST_SHEETS = [
  '(sheets)/saved/[owner]/index',
  '(modules)/interval/start',
  '(modules)/planner/via',
  '(modules)/rhythm/editor',
];

const LONG_FORMS = [
  '(modules)/duration/list',
  '(modules)/interval/degrees',
  '(modules)/interval/edit-scale',
  '(modules)/interval/start',
  '(modules)/metronome/row',
  '(modules)/metronome/text',
];

/** On a phone the result stays in view above the sheet. */
function sheetHeights(routeName: string, compact: boolean): ScreenOptions['sheetAllowedDetents'] {
  if (routeName === PAYWALL_ROUTE) return [1];
  if (compact) return LONG_FORMS.includes(routeName) ? [0.85, 1] : [0.55, 1];
  return LIST_SHEETS.includes(routeName) ? [1] : 'fitToContents';
}

function sheetOptions(routeName: string, compact: boolean): ScreenOptions {
  return {
    presentation: 'formSheet',
    headerShown: false,
    sheetGrabberVisible: compact,
    sheetAllowedDetents: sheetHeights(routeName, compact),
    contentStyle: { backgroundColor: colors.surface },
  };
}

export function AppStack(): ReactNode {
  const { compact, cramped } = useLayout();
  const entitlement = useEntitlement();
  useIncomingLinks();
  usePaywallOnLock();

  const screenInView = useScreenInView();
  const silence = useEffectEvent(useSilence(METRONOME_SOUND));
  useEffect(() => silence(), [screenInView]);

  // Over another screen, the toast's Undo would change a module that is out of sight.
  useEffect(() => {
    const module = moduleOfScreen(screenInView);
    if (module) return () => withdrawUndo(module.inputs.key);
  }, [screenInView]);

  return (
    <ThemeProvider value={theme}>
      <Stack
        screenOptions={({ route }) =>
          isSheet(route.name)
            ? sheetOptions(route.name, compact)
            : screenOptions(route.name, cramped)
        }
      >
        <Stack.Screen name="index" options={{ title: 'Sesqui', headerShown: false }} />
        {MODULES.map((module) => (
          <Stack.Protected key={module.id} guard={canOpen(module, entitlement)}>
            <Stack.Screen name={moduleRoute(module.id)} />
          </Stack.Protected>
        ))}
      </Stack>
    </ThemeProvider>
  );
}
