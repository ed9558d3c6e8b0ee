import type { ReactNode } from 'react';
import type { Option } from '@/src/data/fields/field';
import { capitalize } from '@/src/theory/format';
import { JUST_INTERVALS, temperedInterval } from '@/src/theory/pitch/namedIntervals';
import { integersFrom } from '@/src/theory/range';
import { ChoiceList } from '../editor/ChoiceList';
import { SectionBar } from '../ui/SectionBar';

function option(name: string, detail: string): Option<string> {
  return { value: name, label: capitalize(name), detail };
}

interface Props {
  name: string;
  onChange(name: string): void;
}

export function IntervalNames({ name, onChange }: Props): ReactNode {
  const tempered = integersFrom(1, 11).map((semitones) => {
    const interval = temperedInterval(semitones);
    return option(interval.name, `${interval.short} · ${100 * semitones}¢`);
  });
  const just = Object.entries(JUST_INTERVALS).map(([ratio, names = []]) => option(names[0], ratio));
  return (
    <>
      <SectionBar title="Tempered" />
      <ChoiceList options={tempered} value={name} onChange={onChange} />
      <SectionBar title="Just" note="From the smallest" />
      <ChoiceList options={just} value={name} onChange={onChange} />
    </>
  );
}
