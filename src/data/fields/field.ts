import type { z } from 'zod';
import type { Parsed } from '@/src/theory/parse/parsed';
import type { PitchReference } from '@/src/theory/pitch/names';
import type { NoteValue } from '@/src/theory/time/noteValue';

interface FieldBase<T> {
  label: string;
  /** A sentence that the edit sheet shows beside the value. */
  help?: string;
  initial: T;
  /** Checks what was stored. */
  schema: z.ZodType<T>;
  /** Checks what was typed, or came in a link. */
  parse(text: string, reference: PitchReference): Parsed<T>;
  /** As a link gives it: with nothing rounded, so that it is read back as the same value. */
  toLink(value: T, reference: PitchReference): string;
  /** Reads a link in place of `parse`, where a link can say more than can be typed. */
  fromLink?(text: string, reference: PitchReference, current: T): Parsed<T>;
  /** The other inputs that the same text gives, as ♪ = 126 gives the beat unit. */
  alsoGives?(text: string): Record<string, unknown>;
  /** The setting that sets this field too when it changes. */
  follows?: 'a4Hz' | 'defaultTemperamentId';
  /** It says where the user is looking, as a picked cell does, so changing it is no Undo step. */
  cursor?: boolean;
}

/** A slider moves over whole positions, from 0 to `lastPosition`. */
export interface SliderPositions<T> {
  lastPosition: number;
  positionOf(value: T, reference: PitchReference): number;
  valueAt(position: number): T;
}

export interface TypedField<T> extends FieldBase<T> {
  kind: 'typed';
  /** What a bare number counts. */
  unit: string;
  /** What may be typed. */
  hint: string;
  keyboard: 'numbers' | 'letters';
  /** Common values, written as they would be typed. */
  presets: string[];
  /** As it stands in the text box. */
  toText(value: T, reference: PitchReference): string;
  /** As it stands in the value grid. */
  format(value: T, reference: PitchReference): string;
  step?(value: T, direction: 1 | -1, reference: PitchReference): T;
  slider?: SliderPositions<T>;
  tapTempo?: boolean;
  /** A pitch name's Hz depends on A4, so a shared link then gives the sender's. */
  takesPitchNames?: boolean;
}

export interface Option<T> {
  value: T;
  label: string;
  detail?: string;
  /** Drawn in place of the label where there is little room. */
  note?: NoteValue;
}

export interface ChoiceField<T> extends FieldBase<T> {
  kind: 'choice';
  options: Option<T>[];
}

export interface ListField<T> extends FieldBase<T> {
  kind: 'list';
  item: TypedField<unknown>;
}

/** Set by the module's own controls, not by the edit sheet. */
export interface CustomField<T> extends FieldBase<T> {
  kind: 'custom';
}

export type EditableField<T> = TypedField<T> | ChoiceField<T>;
export type Field<T> = EditableField<T> | ListField<T> | CustomField<T>;
