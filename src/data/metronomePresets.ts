import { z } from 'zod';
import { meterSchema } from './fields/metronomeFields';
import type { MetronomeSetup } from './metronomeSetup';
import { metronomeInputs } from './modules/metronome';
import { nameSchema } from './recordName';
import { recordsSlot, type Slot } from './slot';

export interface MetronomePreset extends MetronomeSetup {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
}

const { fields } = metronomeInputs;

const rampSchema = z.object({
  startBpm: fields.rampStartBpm.schema,
  endBpm: fields.rampEndBpm.schema,
  bars: fields.rampBars.schema,
  curve: fields.rampCurve.schema,
});

export const metronomePresets: Slot<MetronomePreset[]> = recordsSlot<MetronomePreset>(
  'metronome-presets',
  meterSchema.extend({
    id: z.uuid(),
    name: nameSchema,
    bpm: fields.bpm.schema,
    beatUnit: fields.beatUnit.schema.default('quarter'),
    accents: fields.accents.schema,
    subdivision: fields.subdivision.schema,
    soundSetId: fields.sound.schema,
    countInBars: fields.countInBars.schema,
    ramp: rampSchema.nullable(),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  }),
);
