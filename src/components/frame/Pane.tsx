import type { ReactElement, ReactNode } from 'react';
import { FlatList, type StyleProp, type ViewStyle } from 'react-native';

/** About as many as the tallest window shows under a stage. */
const FIRST_ROWS = 17;

interface Props {
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  childrenStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
  /** They follow the children, and only those near the window are drawn. */
  rows?: ReactElement[];
  footer?: ReactNode;
}

/** A scrolling part of a module's screen. */
export function Pane(props: Props): ReactNode {
  const { style, contentStyle, childrenStyle, children, rows, footer } = props;
  return (
    <FlatList
      ListHeaderComponent={<>{children}</>}
      ListHeaderComponentStyle={childrenStyle}
      data={rows}
      renderItem={({ item }) => item}
      ListFooterComponent={<>{footer}</>}
      initialNumToRender={FIRST_ROWS}
      windowSize={2}
      alwaysBounceVertical={false}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      style={style}
      contentContainerStyle={contentStyle}
    />
  );
}
