import { useState, type ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { ViewportContext } from '@/src/context/viewport';
import { createEmitter } from '@/src/services/emitter';

type Props = Pick<ScrollViewProps, 'style' | 'contentContainerStyle' | 'children'>;

/** A scrolling part of a module's screen. It tells its tables when to look at what is in view. */
export function Pane(props: Props): ReactNode {
  const [moved] = useState(() => createEmitter<unknown>());
  return (
    <ViewportContext value={moved.subscribe}>
      <ScrollView
        alwaysBounceVertical={false}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={moved.emit}
        onLayout={moved.emit}
        onContentSizeChange={moved.emit}
        {...props}
      />
    </ViewportContext>
  );
}
