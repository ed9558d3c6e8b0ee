import { Canvas } from '@shopify/react-native-skia';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TypefacesContext } from '@/src/context/typefaces';

export interface Size {
  width: number;
  height: number;
}

interface Props {
  /** What the picture shows, in words, for VoiceOver. */
  label: string;
  /** Gives it a size: a height, or a flex. */
  style: StyleProp<ViewStyle>;
  /** For gestures and views that lie over the picture. */
  onSize?(size: Size): void;
  /** Skia elements. They have a renderer of their own, which the app's contexts do not reach. */
  children(size: Size): ReactNode;
}

export function Drawing({ label, style, onSize, children }: Props): ReactNode {
  const typefaces = use(TypefacesContext);
  // Two numbers, so that a drawing that merely moves is not drawn again.
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={label}
      onLayout={({ nativeEvent: { layout } }) => {
        setWidth(layout.width);
        setHeight(layout.height);
        onSize?.(layout);
      }}
      style={style}
    >
      {width > 0 && height > 0 && (
        <Canvas style={StyleSheet.absoluteFill}>
          <TypefacesContext value={typefaces}>{children({ width, height })}</TypefacesContext>
        </Canvas>
      )}
    </View>
  );
}
