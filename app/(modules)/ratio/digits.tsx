import { Fragment, type ReactNode } from 'react';
import { Inset } from '@/src/components/ui/Inset';
import { SectionBar } from '@/src/components/ui/SectionBar';
import { Sheet } from '@/src/components/ui/Sheet';
import { Text } from '@/src/components/ui/Text';
import { ratioInputs } from '@/src/data/modules/ratio';
import { useRatioResult } from '@/src/hooks/ratio/useRatioResult';
import { useStored } from '@/src/hooks/useStored';
import { formatCount } from '@/src/theory/format';

export default function DigitsSheet(): ReactNode {
  const { ratio } = useRatioResult(useStored(ratioInputs).expression);
  const terms = { Numerator: String(ratio.n), Denominator: String(ratio.d) };
  return (
    <Sheet title="Every digit">
      {Object.entries(terms).map(([title, digits]) => (
        <Fragment key={title}>
          <SectionBar title={title} note={formatCount(digits.length, 'digit')} />
          <Inset>
            <Text variant="number" selectable>
              {digits}
            </Text>
          </Inset>
        </Fragment>
      ))}
    </Sheet>
  );
}
