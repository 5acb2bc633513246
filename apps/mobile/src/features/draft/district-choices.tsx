import { districtOf } from '@farm/places/districts';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { useAppDispatch } from '@/store';
import { ChoiceRow, Column, Text } from '@/ui';
import { draftEdited } from './draft-slice';

interface DistrictChoicesProps {
  regions: readonly string[];
  chosen: string | null;
}

/** It shows no rents, so that the answer is where the field is and not where it is cheaper. */
export function DistrictChoices({ regions, chosen }: DistrictChoicesProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Column gap="sm" role="radiogroup" aria-label={t('quote.whichDistrict')}>
      <Text variant="cardTitle" heading>
        {t('quote.whichDistrict')}
      </Text>
      <Text variant="small" tone="muted">
        {t('quote.nearBorder')}
      </Text>
      {regions.map((region) => (
        <ChoiceRow
          key={region}
          label={districtOf(region)?.name ?? region}
          detail={districtOf(region)?.stateName}
          selected={region === chosen}
          onPress={() => dispatch(draftEdited({ region }))}
        />
      ))}
    </Column>
  );
}
