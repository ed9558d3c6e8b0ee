import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import type { PitchReference } from '@/src/theory/pitch/names';
import type { Field } from './fields/field';
import type { Slot } from './slot';

export type Values = Record<string, unknown>;
type Fields<V> = { [Name in keyof V]: Field<V[Name]> };

interface Rules<V> {
  /** What else must change along with `change`, wherever it came from. */
  consequences?(change: Partial<V>, current: V): Partial<V>;
  /** Each view's own fields. A change to one, as by a link, opens the first view that has it. */
  views?: Record<string, Partial<Fields<V>>>;
  /** Fields as they are typed and shown, where that depends on the other inputs. */
  fieldsGiven?(values: V): Partial<Fields<V>>;
  /** Runs before a link is read: to join parameters that spell one field, or add an implied one. */
  rewriteParams?(params: Values, current: V): Values;
  /** Why a link's values, each good by itself, do not go together. */
  linkConflict?(change: Partial<V>, current: V): string | null;
  /** The inputs that a shared link and a saved item hold, where that is not all of them. */
  portable?(values: V): Partial<V>;
  /** Inputs that can change while it stays the same piece of work, as a track's speed can. */
  incidental?: string[];
  /** The phrases that tell a saved item from its neighbors. `shown` gives an input as its cell does. */
  summary?(values: V, shown: (name: keyof V & string) => string): (string | false)[];
  /** What to call these inputs when they are saved, in place of the module's name. */
  suggestedName?(values: V): string;
  /** The result in one line, for the edit sheet: it and the keyboard can cover the stage. */
  result?(values: V, reference: PitchReference): string;
}

/** A set of fields, declared once for the screen, the edit sheet, the store and links. */
export interface Inputs<V extends Values = Values> extends Slot<V>, Rules<V> {
  fields: Fields<V>;
}

export type ValuesOf<I extends Inputs> = I['initial'];

/** The field that a cell shows and the edit sheet edits, while the inputs have these values. */
export function currentField<V extends Values, Name extends keyof V>(
  inputs: Inputs<V>,
  name: Name,
  values: V,
): Field<V[Name]> {
  return inputs.fieldsGiven?.(values)[name] ?? inputs.fields[name];
}

/** What a shared link or a saved item holds. Loading it leaves the other inputs alone. */
export function portableValues(inputs: Inputs, values: Values): Values {
  return inputs.portable?.(values) ?? values;
}

/** Whether `current` agrees with every one of `values` that is not `ignored`. */
export function hasValues(current: Values, values: Values, ignored: string[] = []): boolean {
  return Object.keys(values).every(
    (name) => ignored.includes(name) || isEqual(values[name], current[name]),
  );
}

function viewShowing({ views = {} }: Inputs, change: Values, current: Values): Values {
  const names = Object.keys(change);
  const view = Object.keys(views).find((each) => names.some((name) => name in views[each]));
  if (view === undefined) return {};
  // Two views can share their fields, as Duration's table and solver do. The open one then stays.
  return views[view] === views[String(current.view)] ? {} : { view };
}

/** The values after a change, and all that follows from it. */
export function withChange<V extends Values>(inputs: Inputs<V>, current: V, change: Partial<V>): V {
  const consequences = inputs.consequences?.(change, current);
  return { ...current, ...viewShowing(inputs, change, current), ...consequences, ...change };
}

export function defineInputs<V extends Values>(key: string, fields: Fields<V>): Inputs<V> {
  const entries = Object.entries<Field<unknown>>(fields);
  const initial = Object.fromEntries(entries.map(([name, field]) => [name, field.initial])) as V;
  return {
    key,
    fields,
    initial,
    fromStored(data, onDamage) {
      const stored = z.record(z.string(), z.unknown()).safeParse(data).data;
      if (!stored) onDamage?.();
      const values: Values = { ...initial };
      for (const [name, { schema }] of entries) {
        // A field that is newer than what was stored keeps its first value.
        if (stored?.[name] === undefined) continue;
        const checked = schema.safeParse(stored[name]);
        if (checked.success) values[name] = checked.data;
        else onDamage?.();
      }
      return values as V;
    },
    toStored: (values) => values,
  };
}

/** How a module's last inputs are stored. */
interface ModulationQuery {
  moduleId: string;
  params: unknown;
  updatedAt: string;
}

export function moduleInputs<V extends Values>(
  moduleId: string,
  fields: Fields<V>,
  rules?: Rules<NoInfer<V>>,
): Inputs<V> {
  const inputs = defineInputs(moduleId, fields);
  return {
    ...inputs,
    ...rules,
    fromStored: (data, onDamage) =>
      inputs.fromStored(z.object({ params: z.unknown() }).safeParse(data).data?.params, onDamage),
    toStored: (params): ModulationQuery => ({
      moduleId,
      params,
      updatedAt: new Date().toISOString(),
    }),
  };
}
