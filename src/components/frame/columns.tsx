import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/src/theme';
import { Pane } from './Pane';

export interface Content {
  /** The drawn result, on black. Beside the panel it grows to fill the window. */
  stage: ReactNode;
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
}

// `oneColumn` and `besidePanel` are plain functions, and both put the stage in the same place: in a
// View, in a Pane, in a fragment. So React keeps the stage mounted when the iPad turns.

/** All of a narrow window. */
export function oneColumn(content: Content): ReactNode {
  const { stage, pinStage, controls, results, rows, details, list } = content;
  const onBlack = <View style={styles.black}>{stage}</View>;

  return pinStage ? (
    <>
      <Pane style={styles.pinnedOverControls}>{onBlack}</Pane>
      <View style={styles.filling}>
        {list ? (
          panel(content)
        ) : (
          <Pane rows={rows} footer={details}>
            {controls}
            {results}
          </Pane>
        )}
      </View>
    </>
  ) : (
    <>
      <Pane rows={rows} footer={details}>
        {onBlack}
        {controls}
        {results}
      </Pane>
    </>
  );
}

/** The left of a wide window, which scrolls under the home bar. */
export function besidePanel(content: Content, homeBarHeight: number): ReactNode {
  const { stage, pinStage, results, rows } = content;
  const onBlack = <View style={[styles.black, styles.growing]}>{stage}</View>;
  const isStageAlone = results === undefined && rows === undefined;

  return pinStage && rows ? (
    <>
      <Pane grows style={styles.pinnedOverRows}>
        {onBlack}
      </Pane>
      <Pane rows={rows} paddingBottom={homeBarHeight} style={styles.fitting}>
        {results}
      </Pane>
    </>
  ) : (
    <>
      <Pane grows rows={rows} paddingBottom={homeBarHeight} style={isStageAlone && styles.black}>
        {onBlack}
        {results}
      </Pane>
    </>
  );
}

/** The right of a wide window. */
export function panel({ controls, details, list }: Content): ReactNode {
  return list ? (
    <>
      {controls}
      {list}
    </>
  ) : (
    <Pane footer={details}>{controls}</Pane>
  );
}

const ruledOff = { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.border };

const styles = StyleSheet.create({
  black: { backgroundColor: colors.stage },
  filling: { flex: 1 },
  growing: { flexGrow: 1 },
  fitting: { flexGrow: 0 },
  pinnedOverControls: { ...ruledOff, flexGrow: 0 },
  pinnedOverRows: { ...ruledOff, flexShrink: 0 },
});
