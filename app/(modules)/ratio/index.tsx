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
import { Outdated } from '@/src/components/ui/Outdated';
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
  const result = useRatioResult(entry.expression);
  // The expression is typed on this screen, so the drawings yield to it.
  const drawn = useDeferredValue(result);
  const refused = entry.trouble !== null;
  const { wide, compact } = useLayout();
  const { keyHeight, recentHeight, formsAboveKeys } = useKeypadLayout();
  const forms = (
    <Outdated when={refused}>
      <ResultForms result={drawn} onSelect={(form) => change({ form })} />
    </Outdated>
  );

  return (
    <ModuleFrame
      moduleId="ratio"
      shareText={refused ? null : () => ratioText(result)}
      stage={
        <>
          <ExpressionBox entry={entry} />
          <Outdated when={refused} grows>
            <RatioStage result={drawn} />
          </Outdated>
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
          <Outdated when={refused}>
            <ResultActions result={result} />
          </Outdated>
        </>
      }
      details={
        <>
          {compact && (
            <Outdated when={refused}>
              <RatioStructure result={drawn} />
            </Outdated>
          )}
          {!wide && <RecentList expressions={recent} entry={entry} />}
        </>
      }
      actions={
        <DyadButtons
          rootHz={result.rootHz}
          otherHz={result.note.hz}
          whySilent={describeSound(result)}
          disabled={refused}
        />
      }
    />
  );
}
