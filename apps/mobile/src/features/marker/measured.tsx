import { inLocalUnit, QUANTITY_LIMITS, type Measure } from '@farm/shared';
import { size } from '@farm/shared/tokens';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { draftEdited } from '@/features/draft';
import { useTranslation, useWords } from '@/i18n';
import { useAppDispatch } from '@/store';
import { IconButton } from '@/ui';
import { MachineDrawing } from '@/ui/machines/machine-drawing';
import { swapPins } from './edits';
import { Prompt } from './steps';
import type { Editor } from './use-editor';

function HourButtons({ hours }: { hours: number }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { min, max } = QUANTITY_LIMITS.hour;
  const add = (step: number): void => void dispatch(draftEdited({ hours: hours + step }));
  return (
    <>
      <IconButton
        kind="sunken"
        icon={Minus}
        label={t('marker.fewerHours')}
        disabled={hours <= min}
        onPress={() => add(-1)}
      />
      <IconButton
        kind="sunken"
        icon={Plus}
        label={t('marker.moreHours')}
        disabled={hours >= max}
        onPress={() => add(1)}
      />
    </>
  );
}

interface MeasuredProps {
  editor: Editor;
  measure: Measure;
  region?: string;
}

/** The quantity that will be priced, with the controls that change it. */
export function Measured({
  editor,
  measure: { quantity, unit },
  region,
}: MeasuredProps): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const { draft, change } = editor;
  const local = unit === 'acre' && region ? inLocalUnit(quantity, region) : null;
  const inLocal = local && t(`marker.${local.unit}`, { amount: local.amount });
  const detail = unit === 'km' ? t('marker.straightLine') : inLocal;
  return (
    <Prompt
      picture={<MachineDrawing machineType={draft.machineType} size={size.target} />}
      text={words.quantity(quantity, unit)}
      detail={detail}
      isFigure
    >
      {unit === 'km' && (
        <IconButton
          kind="sunken"
          icon={ArrowLeftRight}
          label={t('marker.swap')}
          onPress={() => change(swapPins(draft))}
        />
      )}
      {unit === 'hour' && <HourButtons hours={quantity} />}
    </Prompt>
  );
}
