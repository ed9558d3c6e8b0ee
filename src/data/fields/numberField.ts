import { z } from 'zod';
import { formatDecimal, formatRange, withUnit } from '@/src/theory/format';
import { parseNumber } from '@/src/theory/parse/number';
import { clamp, type Range } from '@/src/theory/range';
import type { TypedField } from './field';

interface NumberOptions extends Range {
  label: string;
  help?: string;
  initial: number;
  unit?: string;
  integer?: boolean;
  /** For the stepper and the slider. Typing is not held to it. */
  stepSize?: number;
  presets?: number[];
  format?: (value: number) => string;
}

/** Clears what binary arithmetic leaves behind: 3 × 0.1 is 0.30000000000000004. */
function withoutNoise(value: number): number {
  return Number(value.toFixed(9));
}

export function numberField(options: NumberOptions): TypedField<number> {
  const { label, help, initial, min, max, integer, unit = '', stepSize = 1 } = options;
  const toText = (value: number): string => formatDecimal(value, 6);

  return {
    kind: 'typed',
    label,
    help,
    initial,
    unit,
    hint: `${formatRange(options)}${integer ? '' : ', decimals allowed'}.`,
    keyboard: 'numbers',
    presets: (options.presets ?? []).map(toText),
    schema: (integer ? z.int() : z.number()).min(min).max(max),
    parse: (text) => parseNumber(text, { unit, min, max, integer }),
    toLink: String,
    toText,
    format: options.format ?? ((value) => withUnit(toText(value), unit)),
    step(value, direction) {
      const steps = withoutNoise(value / stepSize);
      const next = direction > 0 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1;
      return clamp(withoutNoise(next * stepSize), options);
    },
    slider: {
      lastPosition: Math.round((max - min) / stepSize),
      positionOf: (value) => Math.round((value - min) / stepSize),
      valueAt: (position) => withoutNoise(min + position * stepSize),
    },
  };
}
