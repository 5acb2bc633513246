import { LIMITS } from '@farm/shared';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { useAppDispatch } from '@/store';
import { Button, Sheet, TextField } from '@/ui';
import { DistrictChoices } from './district-choices';
import { answersOf } from './draft';
import { draftEdited, useDraft } from './draft-slice';
import { useQuoteOf } from './use-draft-quote';

function PlaceForm(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useDraft();
  const { place } = useQuoteOf(draft);
  return (
    <>
      {place && (
        <TextField
          label={t('quote.village')}
          value={answersOf(draft).village ?? place.village}
          placeholder={place.village}
          maxCharacters={LIMITS.nameCharacters}
          onChangeText={(village) => dispatch(draftEdited({ village }))}
        />
      )}
      <TextField
        multiline
        label={t('quote.note')}
        hint={t('common.optional')}
        value={draft.note}
        maxCharacters={LIMITS.textCharacters}
        onChangeText={(note) => dispatch(draftEdited({ note }))}
      />
      {place && place.regions.length > 1 && (
        <DistrictChoices
          regions={place.regions}
          chosen={place.mustAskRegion ? null : place.region}
        />
      )}
    </>
  );
}

/** Typing goes straight into the draft, so closing this loses nothing. */
export function PlaceSheet(props: { visible: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const footer = <Button label={t('common.done')} onPress={props.onClose} />;
  return (
    <Sheet title={t('quote.editPlace')} footer={footer} {...props}>
      <PlaceForm />
    </Sheet>
  );
}
