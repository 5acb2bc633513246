import type { User } from '@farm/shared/contracts';
import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { userChanged, useUser } from '@/features/session';
import { useTranslation, useWords } from '@/i18n';
import { discardFile, isStillKept } from '@/platform/files';
import { useAppDispatch, useAppSelector } from '@/store';
import { Button, IconButton, Note, Screen, Text, TextField } from '@/ui';
import { useSendApplicationMutation } from './application-api';
import {
  applicationEdited,
  applicationOf,
  applicationSent,
  faultsIn,
  selectEdits,
  TEXT_LIMITS,
  USUAL_SHAPES,
  type TextPart,
} from './application-slice';
import { LicenceField } from './licence-field';
import { MachinesField } from './machines-field';

const NUMBER_PLATE: TextInputProps = { autoCapitalize: 'characters', autoCorrect: false };

const TYPING: Record<TextPart, TextInputProps> = {
  name: { autoCapitalize: 'words', autoComplete: 'name' },
  village: { autoCapitalize: 'words', autoCorrect: false },
  vehicleReg: { ...NUMBER_PLATE, placeholder: USUAL_SHAPES.vehicleReg },
  licenceNo: { ...NUMBER_PLATE, placeholder: USUAL_SHAPES.licenceNo },
};

function Introduction({ driver }: Pick<User, 'driver'>): ReactNode {
  const { t } = useTranslation();
  if (driver?.verifyStatus === 'approved') return <Note>{t('driver.details.checkedAgain')}</Note>;
  if (driver?.verifyStatus !== 'rejected')
    return <Text tone="muted">{t('driver.details.why')}</Text>;
  return (
    <Note tone="danger" title={t('driver.rejected.title')}>
      {driver.rejectReason}
    </Note>
  );
}

function ApplicationForm({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const dispatch = useAppDispatch();
  const [sendApplication, { isLoading, error }] = useSendApplicationMutation();
  const [hasTried, setHasTried] = useState(false);
  const saved = applicationOf(user, useAppSelector(selectEdits));
  const licence = saved.licence && isStillKept(saved.licence) ? saved.licence : null;
  const application = { ...saved, licence };
  const isFirst = user.driver === null;
  const faults = faultsIn(application, isFirst);
  const shownFaults = hasTried ? faults : [];

  const send = async (): Promise<void> => {
    setHasTried(true);
    if (faults.length > 0) return;
    const { data: driver } = await sendApplication(application);
    if (!driver) return;
    dispatch(userChanged({ ...user, name: application.name.trim(), driver }));
    dispatch(applicationSent());
    if (licence) discardFile(licence);
    router.dismissTo('/driver');
  };

  const field = (part: TextPart): ReactNode => (
    <TextField
      label={t(`driver.details.${part}`)}
      value={application[part]}
      maxCharacters={TEXT_LIMITS[part]}
      error={shownFaults.includes(part) ? t('driver.details.fillIn') : null}
      onChangeText={(text) => dispatch(applicationEdited({ [part]: text }))}
      {...TYPING[part]}
    />
  );

  const [firstFault] = shownFaults;
  const trouble = firstFault
    ? t('driver.details.check', { part: t(`driver.details.${firstFault}`) })
    : error && words.failure(error);

  return (
    <Screen
      title={t('driver.details.title')}
      back={!isFirst}
      action={
        isFirst && (
          <IconButton
            icon={Settings}
            label={t('common.settings')}
            onPress={() => router.push('/settings')}
          />
        )
      }
      footer={
        <>
          {trouble ? <Note tone="danger">{trouble}</Note> : null}
          <Button label={t('driver.details.send')} busy={isLoading} onPress={() => void send()} />
        </>
      }
    >
      <Introduction driver={user.driver} />
      {field('name')}
      {field('village')}
      <MachinesField
        chosen={application.machineTypes}
        isMissing={shownFaults.includes('machineTypes')}
        onChange={(machineTypes) => dispatch(applicationEdited({ machineTypes }))}
      />
      {field('vehicleReg')}
      {field('licenceNo')}
      <LicenceField
        file={licence}
        hasSentOne={!isFirst}
        isMissing={shownFaults.includes('licence')}
        onChange={(file) => dispatch(applicationEdited({ licence: file }))}
      />
    </Screen>
  );
}

/** A driver's first form, which is also where details are corrected and sent again. */
export function OnboardingScreen(): ReactNode {
  const user = useUser();
  return user && <ApplicationForm user={user} />;
}
