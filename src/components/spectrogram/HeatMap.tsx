import {
  AlphaType,
  ColorType,
  FilterMode,
  ImageShader,
  LinearGradient,
  MipmapMode,
  Rect,
  Shader,
  Skia,
  vec,
  type SkImage,
} from '@shopify/react-native-skia';
import { useMemo, useState, type ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { dbToLevel, FULL_LEVEL, ROW_COUNT } from '@/src/dsp/spectrum/column';
import type { Picture } from '@/src/dsp/spectrum/picture';
import { xOf, yOf, type Plot } from '@/src/hooks/spectrogram/plot';
import { heatColors } from '@/src/theme';
import type { Range } from '@/src/theory/range';

/**
 * The image holds one column on each of its lines, so its axes are swapped. A point on a small
 * screen spans several rows, and the loudest of three keeps a thin partial from dropping out.
 */
const HEAT_SHADER = `
uniform shader levels;
uniform shader palette;
uniform float2 bottomLeft;
uniform float2 topRight;
uniform float2 cellCount;

half levelAt(float2 position) {
  float2 cell = cellCount * (position - bottomLeft) / (topRight - bottomLeft);
  return cell.x < 0.0 || cell.x > cellCount.x ? 0.0 : levels.eval(cell.yx).a;
}

half4 main(float2 position) {
  float2 third = float2(0.0, 1.0 / 3.0);
  half level = max(levelAt(position), max(levelAt(position - third), levelAt(position + third)));
  return palette.eval(float2(level * ${FULL_LEVEL}.0, 0.0));
}`;

const SMOOTH = { filter: FilterMode.Linear, mipmap: MipmapMode.None };

function toImage({ levels, columnCount }: Picture): SkImage | null {
  const format = { colorType: ColorType.Alpha_8, alphaType: AlphaType.Premul };
  const info = { width: ROW_COUNT, height: columnCount, ...format };
  return Skia.Image.MakeImage(info, Skia.Data.fromBytes(levels), ROW_COUNT);
}

interface Props {
  plot: Plot;
  picture: Picture;
  rangeDb: Range;
}

/** Colors a picture, and stretches it to follow the view until the next one is ready. */
export function HeatMap({ plot: { area, view }, picture, rangeDb }: Props): ReactNode {
  const [effect] = useState(() => Skia.RuntimeEffect.Make(HEAT_SHADER));
  const image = useMemo(() => toImage(picture), [picture]);
  const { timeMs, columnCount } = picture;
  const uniforms = useDerivedValue(() => ({
    bottomLeft: [xOf(timeMs.min, area, view.get()), yOf(0, area, view.get())],
    topRight: [xOf(timeMs.max, area, view.get()), yOf(ROW_COUNT, area, view.get())],
    cellCount: [columnCount, ROW_COUNT],
  }));
  if (!effect || !image) return null;

  return (
    <Rect rect={area}>
      <Shader source={effect} uniforms={uniforms}>
        <ImageShader image={image} tx="clamp" ty="clamp" sampling={SMOOTH} />
        <LinearGradient
          start={vec(dbToLevel(rangeDb.min, rangeDb.max), 0)}
          end={vec(FULL_LEVEL, 0)}
          colors={[...heatColors]}
        />
      </Shader>
    </Rect>
  );
}
