import type { ReactNode } from 'react';
import { FlatList, type StyleProp, type ViewStyle } from 'react-native';

interface Props {
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * A scrolling part of a module's screen. It is a list with no rows of its own, because a long table
 * learns which of its rows are in view only from a list around it.
 */
export function Pane({ style, contentStyle, children }: Props): ReactNode {
  return (
    <FlatList
      data={null}
      renderItem={null}
      ListFooterComponent={<>{children}</>}
      ListFooterComponentStyle={contentStyle}
      contentContainerStyle={{ flexGrow: 1 }}
      alwaysBounceVertical={false}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      style={style}
    />
  );
}
