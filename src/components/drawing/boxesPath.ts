import { Skia, type SkPath, type SkRect } from '@shopify/react-native-skia';

/** Any number of boxes of one color, drawn as a single `Path`. */
export function boxesPath(boxes: SkRect[], cornerRadius = 0): SkPath {
  const path = Skia.PathBuilder.Make();
  for (const rect of boxes) path.addRRect({ rect, rx: cornerRadius, ry: cornerRadius });
  return path.detach();
}
