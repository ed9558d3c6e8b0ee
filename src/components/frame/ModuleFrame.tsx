import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ModuleId } from '@/src/data/modules';
import { useLayout } from '@/src/hooks/useLayout';
import { colors, sizes, spacing } from '@/src/theme';
import { Pane } from './Pane';
import { TopBar, type Shares } from './TopBar';

interface Props extends Shares {
  moduleId: ModuleId;
  /** Stays at the top: of the panel in a wide window, and of the screen in a narrow one. */
  viewSwitch?: ReactNode;
  /** The drawn result, on black. */
  stage: ReactNode;
  /** For a stage whose content has `flex: 1`. Beside the panel it grows to fill the window. */
  stageHeight?: number;
  /** The stage stays in view, and what is under it scrolls by itself. */
  pinStage?: boolean;
  /** The inputs: the top of the panel. */
  controls?: ReactNode;
  /** Tables: under the stage in a wide window, and after the controls in a narrow one. */
  results?: ReactNode;
  /** A long table, which ends the results. Only the rows near the window are drawn. */
  rows?: ReactElement[];
  /** The rest of the panel. */
  details?: ReactNode;
  /** In place of `details`, a list that scrolls by itself, under a pinned stage and its controls. */
  list?: ReactNode;
  /** Why an action can't be done. It stays in view, above the buttons. */
  notice?: ReactNode;
  /** Buttons that stay at the foot. */
  actions: ReactNode;
  /** Plain buttons for what is selected, in a row above those. */
  selectionActions?: ReactNode;
}

/** What every module's screen is laid out in. */
export function ModuleFrame(props: Props): ReactNode {
  const {
    moduleId,
    shareText,
    shareFiles,
    viewSwitch,
    stage,
    stageHeight,
    pinStage,
    controls,
    results,
    rows,
    details,
    list,
    notice,
    actions,
    selectionActions,
  } = props;
  const { wide } = useLayout();
  const { bottom } = useSafeAreaInsets();

  const pinnedOverPanel = pinStage && !wide;
  const pinnedOverRows = pinStage && wide && rows !== undefined;
  const isPinned = pinnedOverPanel || pinnedOverRows;
  const panelTop = (
    <>
      {controls}
      {!wide && results}
    </>
  );
  const separatePanel = list ? (
    <>
      {panelTop}
      {list}
    </>
  ) : (
    <Pane rows={wide ? undefined : rows} footer={details}>
      {panelTop}
    </Pane>
  );
  const foot = (
    <>
      {selectionActions && <View style={styles.selectionActions}>{selectionActions}</View>}
      {notice}
      <View style={[styles.actions, { paddingBottom: Math.max(bottom, spacing.md) }]}>
        {actions}
      </View>
    </>
  );

  // The stage has one place in this tree, so that turning the iPad does not remount it.
  return (
    <View style={styles.frame}>
      <TopBar moduleId={moduleId} shareText={shareText} shareFiles={shareFiles} />

      <View style={styles.filling}>
        {!wide && viewSwitch}
        <Pane
          style={[
            isPinned && styles.pinned,
            pinnedOverPanel && styles.fitting,
            pinnedOverRows && styles.unshrinking,
            wide && results === undefined && !rows && styles.stage,
          ]}
          contentStyle={wide && [styles.growing, !isPinned && { paddingBottom: bottom }]}
          childrenStyle={wide && styles.growing}
          rows={isPinned ? undefined : rows}
          footer={!wide && !isPinned && details}
        >
          <View style={[styles.stage, wide && styles.growing, { height: stageHeight }]}>
            {stage}
          </View>
          {!isPinned && (wide ? results : panelTop)}
        </Pane>
        {pinnedOverPanel && <View style={styles.filling}>{separatePanel}</View>}
        {pinnedOverRows && (
          <Pane style={styles.fitting} contentStyle={{ paddingBottom: bottom }} rows={rows}>
            {results}
          </Pane>
        )}
        {!wide && foot}
      </View>

      {wide && (
        <View style={styles.panel}>
          {viewSwitch}
          {separatePanel}
          {foot}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  filling: { flex: 1 },
  growing: { flexGrow: 1 },
  fitting: { flexGrow: 0 },
  unshrinking: { flexShrink: 0 },
  pinned: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  stage: { backgroundColor: colors.stage },
  panel: {
    width: sizes.panelWidth,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  selectionActions: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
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
