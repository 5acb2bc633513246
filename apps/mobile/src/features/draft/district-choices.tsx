import { districtOf } from '@farm/places/districts';
import type { ReactNode } from 'react';
import { useTranslation, useWords } from '@/i18n';
import { useAppDispatch } from '@/store';
import { ChoiceRow, Column, Text } from '@/ui';
import { draftEdited } from './draft-slice';

interface DistrictChoicesProps {
  regions: readonly string[];
  chosen: string | null;
}

/** It shows no rents, so that the answer is where the field is and not where it is cheaper. */
export function DistrictChoices({ regions, chosen }: DistrictChoicesProps): ReactNode {
  const words = useWords();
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
      {regions
        .flatMap((region) => districtOf(region) ?? [])
        .map(({ region, name, stateKey }) => (
          <ChoiceRow
            key={region}
            label={name}
            detail={words.state(stateKey)}
            selected={region === chosen}
            onPress={() => dispatch(draftEdited({ region }))}
          />
        ))}
    </Column>
  );
}
