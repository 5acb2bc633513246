import type { ReactNode } from 'react';
import { useLanguage, useTranslation } from '@/i18n';
import { useAppDispatch } from '@/store';
import { Button, MintHeader, Screen, goBack } from '@/ui';
import { MachineDrawing } from '@/ui/machines/machine-drawing';
import { LanguageGrid } from './language-grid';
import { languageChosen } from './language-slice';

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const confirm = (): void => {
    dispatch(languageChosen(language));
    goBack();
  };
  return (
    <Screen
      header={
        <MintHeader
          title={t('account.chooseLanguage')}
          trailing={<MachineDrawing machineType="tractor" size={72} />}
        />
      }
      footer={<Button label={t('common.continue')} onPress={confirm} />}
    >
      <LanguageGrid />
    </Screen>
  );
}
