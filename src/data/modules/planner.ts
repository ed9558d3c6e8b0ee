import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { formatCount } from '@/src/theory/format';
import { clamp, inRange } from '@/src/theory/range';
import { previewPlan } from '@/src/theory/time/planner/describe';
import { PLAN_LIMITS, type PlanQuery } from '@/src/theory/time/planner/plan';
import { toleranceRange } from '@/src/theory/time/tempo';
import { customField } from '../fields/customField';
import { listField } from '../fields/listField';
import { numberField } from '../fields/numberField';
import { maxTupletField, tempoField, toleranceField } from '../fields/timeFields';
import type { Guide } from '../guide';
import { moduleInputs } from '../inputs';

const pathIdSchema = z.string().regex(/^[\d/,]{1,60}$/);

function temposAskedFor({ startBpm, viaBpms, targetBpm }: PlanQuery): number[] {
  return [startBpm, ...viaBpms, targetBpm];
}

/** One for each intermediate tempo, and one for the target unless the last of them is on it. */
function stepsNeeded({ viaBpms, targetBpm, tolerance }: PlanQuery): number {
  const lastVia = viaBpms.at(-1);
  const endsOnVia = lastVia !== undefined && inRange(lastVia, toleranceRange(targetBpm, tolerance));
  return viaBpms.length + (endsOnVia ? 0 : 1);
}

export const plannerInputs = moduleInputs(
  'planner',
  {
    startBpm: tempoField('Start BPM', 64),
    targetBpm: tempoField('Target BPM', 125),
    viaBpms: listField(
      {
        ...tempoField('Via BPM', 90),
        help: 'A step must land within the tolerance of this tempo. The path goes on from where it lands.',
      },
      [],
      { min: 0, max: PLAN_LIMITS.maxSteps },
    ),
    maxSteps: numberField({
      label: 'Max steps',
      help: 'The most modulations in a whole path. Each intermediate tempo takes at least one.',
      initial: 3,
      min: 1,
      max: PLAN_LIMITS.maxSteps,
      integer: true,
    }),
    maxTuplet: maxTupletField,
    tolerance: toleranceField(
      0.5,
      'How far a path may land from the target, and from each intermediate tempo.',
    ),
    path: {
      ...customField('Selected path', pathIdSchema.nullable(), null, {
        write: (id) => id ?? 'none',
        read: (text) => (text === 'none' ? null : text),
      }),
      cursor: true,
    },
  },
  {
    consequences(change, current) {
      const next = { ...current, ...change };
      const needsMore = change.viaBpms && stepsNeeded(next) > stepsNeeded(current);
      const upFromCurrent = { min: current.maxSteps, max: PLAN_LIMITS.maxSteps };
      return {
        maxSteps: needsMore ? clamp(stepsNeeded(next), upFromCurrent) : current.maxSteps,
        path: isEqual(temposAskedFor(next), temposAskedFor(current)) ? current.path : null,
      };
    },
    summary: ({ viaBpms, maxSteps, maxTuplet }, shown) => [
      `♩ = ${shown('startBpm')} → ${shown('targetBpm')} ${shown('tolerance')}`,
      viaBpms.length > 0 && `via ${shown('viaBpms')}`,
      `up to ${formatCount(maxSteps, 'step')}`,
      `tuplets to ${maxTuplet}`,
    ],
    result: previewPlan,
  },
);

export const plannerGuide: Guide = {
  answers: 'Which metric modulations lead from one tempo to a distant one?',
  formula: 'final BPM = start × each step’s ratio',
  tips: [
    'The closest path comes first, but the match with the fewest steps is selected: it is often the better music.',
    'To pass through a tempo on the way, add it under Via.',
    'Under each step is its marking for the score. Its arrows point to the tempo that each note belongs to.',
    '“Hear path” plays the beat on wood and each pivot on a bell. “Share as MIDI” writes the same bars, and “Share as MusicXML” leaves them empty to write in.',
  ],
  example: {
    text: 'From ♩ = 72 through 96 to 126, exactly, in two steps.',
    params: {
      startBpm: '72',
      viaBpms: '96',
      targetBpm: '126',
      maxSteps: '3',
      maxTuplet: '7',
      tolerance: '0.5',
    },
  },
};
