import { z } from 'zod';

const storedSchema = z.looseObject({
  params: z.looseObject({ interval: z.object({ form: z.literal('cents'), text: z.string() }) }),
});

/** Format version 1 kept cents such as 1.200 as typed, and meant 1.2 by them. That is now refused. */
export function intervalFromVersion1(data: unknown): unknown {
  const stored = storedSchema.safeParse(data).data;
  if (!stored) return data;
  const text = stored.params.interval.text.replace(/(\.\d\d)0(?!\d)/, '$1');
  return { ...stored, params: { ...stored.params, interval: { form: 'cents', text } } };
}
