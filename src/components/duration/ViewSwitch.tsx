import type { ReactNode } from 'react';
import { durationInputs, durationViewField } from '@/src/data/modules/duration';
import { useInputs } from '@/src/hooks/useInputs';
import { useLayout } from '@/src/hooks/useLayout';
import { ViewSegments } from '../frame/ViewSegments';

/** A wide window shows the table and the solver together. */
const WIDE_OPTIONS: typeof durationViewField.options = [
  { value: 'table', label: 'Table & Solver' },
  { value: 'hits', label: 'Hits' },
];

export function ViewSwitch(): ReactNode {
  const [{ view }, change] = useInputs(durationInputs);
  const { wide } = useLayout();
  return (
    <ViewSegments
      options={wide ? WIDE_OPTIONS : durationViewField.options}
      value={wide && view === 'solver' ? 'table' : view}
      onChange={(next) => change({ view: next })}
    />
  );
}
