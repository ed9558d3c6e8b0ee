import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

/** About as many as the tallest window shows under a stage. */
const FIRST_ROWS = 17;
/** The list scrolls no further than it has drawn, so with fewer a flick would stop short. */
const SCREENS_DRAWN = 5;

interface Props {
  children: ReactNode;
  /** The children take whatever height is spare. */
  grows?: boolean;
  /** They follow the children, and only those near the window are drawn. */
  rows?: ReactElement[];
  footer?: ReactNode;
  paddingBottom?: number;
  style?: StyleProp<ViewStyle>;
}

/** A scrolling part of a module's screen. */
export function Pane({ children, grows, rows, footer, paddingBottom, style }: Props): ReactNode {
  return (
    <FlatList
      ListHeaderComponent={<>{children}</>}
      ListHeaderComponentStyle={grows && styles.growing}
      data={rows}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) => item}
      ListFooterComponent={<>{footer}</>}
      initialNumToRender={FIRST_ROWS}
      windowSize={SCREENS_DRAWN}
      alwaysBounceVertical={false}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      style={style}
      contentContainerStyle={[grows && styles.growing, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
});
