import { z } from 'zod';

const anyFields = z.record(z.string(), z.unknown());
const presetSchema = z.looseObject({ ramp: anyFields.nullable() });

function toSavedWork(stored: unknown): unknown {
  const preset = presetSchema.safeParse(stored).data;
  if (!preset) return stored;

  const { id, name, createdAt, updatedAt, ramp } = preset;
  const values = {
    bpm: preset.bpm,
    beatUnit: preset.beatUnit ?? 'quarter',
    meter: { meterGroups: preset.meterGroups, denominator: preset.denominator },
    accents: preset.accents,
    subdivision: preset.subdivision,
    sound: preset.soundSetId,
    countInBars: preset.countInBars,
    ramp: ramp !== null,
    ...(ramp && {
      rampStartBpm: ramp.startBpm,
      rampEndBpm: ramp.endBpm,
      rampBars: ramp.bars,
      rampCurve: ramp.curve,
    }),
  };
  return { id, name, values, createdAt, updatedAt };
}

/** In format version 1 a preset had fields of its own. From version 2 it is saved work like any other. */
export function presetsFromVersion1(data: unknown): unknown {
  return Array.isArray(data) ? data.map(toSavedWork) : data;
}
