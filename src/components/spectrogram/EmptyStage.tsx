import type { ReactNode } from 'react';
import { EXAMPLE, IMPORT_FORMATS, MAX_IMPORT_MINUTES, type Analysis } from '@/src/data/analyses';
import { spectrogramGuide, spectrogramInputs } from '@/src/data/modules/spectrogram';
import { useOpenModule } from '@/src/hooks/navigation/useOpenModule';
import { useSavedActions } from '@/src/hooks/useSavedActions';
import { useStored } from '@/src/hooks/useStored';
import { colors } from '@/src/theme';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { StageMessage } from './StageMessage';

interface Props {
  /** The analysis that is open, if its audio is gone. */
  missing: Analysis | undefined;
}

export function EmptyStage({ missing }: Props): ReactNode {
  const { remove } = useSavedActions('spectrogram');
  const openModule = useOpenModule();
  const { analysis: openId } = useStored(spectrogramInputs);
  const isElsewhere = openId !== null && openId !== EXAMPLE.id;
  return missing ? (
    <StageMessage
      figure={<Icon name="alert-circle-outline" size={48} color={colors.warning} />}
      title="The audio is gone"
      detail={`“${missing.name}” is no longer on this device. Import it again to analyze it.`}
    >
      <Button
        label="Delete this analysis"
        icon="trash-outline"
        look="plain"
        once="remove"
        onPress={() => remove(missing)}
      />
    </StageMessage>
  ) : (
    <StageMessage
      figure={<Icon name="pulse" size={48} />}
      title={isElsewhere ? 'That analysis isn’t on this device' : 'See inside a sound'}
      detail={`Record one, or import a ${IMPORT_FORMATS} file of up to ${MAX_IMPORT_MINUTES} minutes.`}
    >
      <Button
        label="Open the example"
        icon="musical-notes-outline"
        look="plain"
        onPress={() => openModule('spectrogram', spectrogramGuide.example.params)}
      />
    </StageMessage>
  );
}
