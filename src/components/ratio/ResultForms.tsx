import type { ReactNode } from 'react';
import { formField } from '@/src/data/modules/ratio';
import { useLayout } from '@/src/hooks/useLayout';
import { colors } from '@/src/theme';
import { formatDecimal } from '@/src/theory/format';
import { centsOf } from '@/src/theory/pitch/ratio';
import type { RatioForm, RatioResult } from '@/src/theory/pitch/ratioResult';
import { abridgeRatio, formatRatioDecimal } from '@/src/theory/pitch/ratioText';
import { Icon } from '../ui/Icon';
import { SectionBar } from '../ui/SectionBar';
import { Table, type Column } from '../ui/Table';
import { Text } from '../ui/Text';

const ROOMY_FROM = 700;

interface ListedForm {
  form: RatioForm;
  label: string;
  selected: boolean;
  ratio: string;
  decimal: string;
  cents: string;
}

const COLUMNS: Column<ListedForm>[] = [
  {
    title: 'Form',
    width: 134,
    cell: ({ label, selected }) => (
      <>
        <Text fit>{label}</Text>
        {selected && <Icon name="checkmark" size={16} />}
      </>
    ),
  },
  { title: 'Ratio', align: 'right', cell: (row) => row.ratio },
  {
    title: 'Decimal',
    width: 150,
    align: 'right',
    cell: (row) => row.decimal,
    color: () => colors.textSecondary,
  },
  {
    title: 'Cents',
    width: 116,
    align: 'right',
    cell: (row) => row.cents,
    color: () => colors.textSecondary,
  },
];

interface Props {
  result: RatioResult;
  onSelect(form: RatioForm): void;
}

export function ResultForms({ result, onSelect }: Props): ReactNode {
  const { compact, stageWidth } = useLayout();
  const maxTermLength = stageWidth >= ROOMY_FROM ? 13 : 8;
  const rows = formField.options.map(({ value: form, label }) => ({
    form,
    label,
    selected: form === result.form,
    ratio: abridgeRatio(result.forms[form], maxTermLength),
    decimal: formatRatioDecimal(result.forms[form], 9),
    cents: formatDecimal(centsOf(result.forms[form]), 3),
  }));

  return (
    <>
      {!compact && <SectionBar title="Result" note="Tap a form to show and hear it" />}
      <Table
        columns={compact ? COLUMNS.slice(0, 2) : COLUMNS}
        hideHeader={compact}
        items={rows}
        describe={(row) => `${row.label}: ${row.ratio}, ${row.decimal}, ${row.cents} cents`}
        isSelected={(row) => row.selected}
        onPress={(row) => onSelect(row.form)}
      />
    </>
  );
}
