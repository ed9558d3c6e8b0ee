import { useDeferredValue, type ReactNode } from 'react';
import { DyadButtons } from '@/src/components/frame/DyadButtons';
import { ModuleFrame } from '@/src/components/frame/ModuleFrame';
import { ExpressionBox } from '@/src/components/ratio/ExpressionBox';
import { Keypad } from '@/src/components/ratio/Keypad';
import { RatioStage } from '@/src/components/ratio/RatioStage';
import { RatioStructure } from '@/src/components/ratio/RatioStructure';
import { RecentList } from '@/src/components/ratio/RecentList';
import { ResultActions } from '@/src/components/ratio/ResultActions';
import { ResultForms } from '@/src/components/ratio/ResultForms';
import { ratioText } from '@/src/components/ratio/shareText';
import { SectionBar } from '@/src/components/ui/SectionBar';
import { ratioInputs } from '@/src/data/modules/ratio';
import { useKeypadLayout } from '@/src/hooks/ratio/useKeypadLayout';
import { useRatioEntry } from '@/src/hooks/ratio/useRatioEntry';
import { useRatioResult } from '@/src/hooks/ratio/useRatioResult';
import { useInputs } from '@/src/hooks/useInputs';
import { useLayout } from '@/src/hooks/useLayout';
import { describeSound } from '@/src/theory/pitch/ratioResult';

export default function RatioScreen(): ReactNode {
  const [{ recent }, change] = useInputs(ratioInputs);
  const entry = useRatioEntry();
  // The expression is typed on this screen, so its result yields to it.
  const result = useDeferredValue(useRatioResult());
  const { wide, compact } = useLayout();
  const { keyHeight, recentHeight, formsAboveKeys } = useKeypadLayout();
  const forms = <ResultForms result={result} onSelect={(form) => change({ form })} />;

  return (
    <ModuleFrame
      moduleId="ratio"
      shareText={() => ratioText(result)}
      stage={
        <>
          <ExpressionBox entry={entry} />
          <RatioStage result={result} stale={entry.trouble !== null} />
        </>
      }
      controls={
        <>
          {wide && <RecentList expressions={recent} entry={entry} height={recentHeight} />}
          {wide && <SectionBar title="Keypad" />}
          {formsAboveKeys && forms}
          <Keypad entry={entry} keyHeight={keyHeight} />
        </>
      }
      results={
        <>
          {!formsAboveKeys && forms}
          <ResultActions result={result} />
        </>
      }
      details={
        <>
          {compact && <RatioStructure result={result} />}
          {!wide && <RecentList expressions={recent} entry={entry} />}
        </>
      }
      actions={
        <DyadButtons
          rootHz={result.rootHz}
          otherHz={result.otherHz}
          whySilent={describeSound(result)}
        />
      }
    />
  );
}
