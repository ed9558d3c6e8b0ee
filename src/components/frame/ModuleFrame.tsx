import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ModuleId } from '@/src/data/modules';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, sizes, spacing } from '@/src/theme';
import { besidePanel, oneColumn, panel, type Content } from './columns';
import { TopBar, type Shares } from './TopBar';

interface Props extends Shares, Content {
  moduleId: ModuleId;
  /** Stays at the top: of the panel in a wide window, and of the screen in a narrow one. */
  viewSwitch?: ReactNode;
  /** Stays over the actions, such as the reason that one can't be done. */
  aboveActions?: ReactNode;
  /** Buttons that stay at the foot. */
  actions: ReactNode;
}

/** What every module's screen is laid out in. */
export function ModuleFrame(props: Props): ReactNode {
  const { moduleId, shareText, shareFiles, viewSwitch, aboveActions, actions, ...content } = props;
  const { wide } = useLayout();
  const { bottom } = useSafeAreaInsets();

  const foot = (
    <>
      {aboveActions}
      <View style={[styles.actions, { paddingBottom: Math.max(bottom, spacing.md) }]}>
        {actions}
      </View>
    </>
  );

  return (
    <View style={styles.frame}>
      <TopBar moduleId={moduleId} shareText={shareText} shareFiles={shareFiles} />

      <View style={styles.main}>
        {!wide && viewSwitch}
        {wide ? besidePanel(content, bottom) : oneColumn(content)}
        {!wide && foot}
      </View>

      {wide && (
        <View style={styles.panel}>
          {viewSwitch}
          {panel(content)}
          {foot}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  main: { flex: 1 },
  panel: {
    width: sizes.panelWidth,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  actions: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
});
