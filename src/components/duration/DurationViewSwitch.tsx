import type { ReactNode } from 'react';
import { durationInputs, durationViewField } from '@/src/data/modules/duration';
import { useLayout } from '@/src/hooks/useLayout';
import { ViewSwitch } from '../frame/ViewSwitch';

/** A wide window shows the table and the solver together. */
const WIDE_OPTIONS: typeof durationViewField.options = [
  { value: 'table', label: 'Table & Solver' },
  { value: 'hits', label: 'Hits' },
];

export function DurationViewSwitch(): ReactNode {
  const { wide } = useLayout();
  return (
    <ViewSwitch inputs={durationInputs} options={wide ? WIDE_OPTIONS : durationViewField.options} />
  );
}
