import { z } from 'zod';
import { MODULES, type ModuleId } from './modules';
import { nameSchema } from './recordName';
import { recordsSlot, type Slot } from './slot';

const workSchema = z.object({
  id: z.uuid(),
  name: nameSchema,
  /** Checked only as the item is shown or loaded, so that a long list opens quickly. */
  values: z.unknown(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

/** A module's inputs, under a name. */
export type SavedWork = z.infer<typeof workSchema>;

const SLOTS = Object.fromEntries(
  MODULES.map(({ id }) => [id, recordsSlot(`${id}-presets`, workSchema)]),
);

/** The newest comes first. */
export function savedWork(moduleId: ModuleId): Slot<SavedWork[]> {
  return SLOTS[moduleId];
}
