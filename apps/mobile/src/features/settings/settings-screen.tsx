import { DURATIONS, LANGUAGE_DETAILS, formatPhone } from '@farm/shared';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import IdCard from 'lucide-react-native/icons/id-card';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { LanguageGrid } from '@/features/language/language-grid';
import { useUser } from '@/features/session';
import { useLanguage, useTranslation, useWords } from '@/i18n';
import { Button, Card, Column, IconDisc, ListRow, Note, Row, Screen, Sheet, Text } from '@/ui';
import { DeletionSheet, RoleSheet, SignOutSheet, otherRole } from './account-sheets';
import { CreditsSheet } from './credits-sheet';
import { NameSheet } from './name-sheet';

function LanguageSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const done = <Button label={t('common.done')} onPress={onClose} />;
  return (
    <Sheet visible title={t('account.language')} footer={done} onClose={onClose}>
      <LanguageGrid />
    </Sheet>
  );
}

const SHEETS = {
  language: LanguageSheet,
  name: NameSheet,
  role: RoleSheet,
  credits: CreditsSheet,
  deletion: DeletionSheet,
  signOut: SignOutSheet,
};

export function SettingsScreen({ back }: { back?: boolean }): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const { ownName } = LANGUAGE_DETAILS[useLanguage()];
  const user = useUser();
  const [sheet, setSheet] = useState<keyof typeof SHEETS | null>(null);
  if (!user?.role) return null;

  const open = (name: keyof typeof SHEETS) => () => setSheet(name);
  const OpenSheet = sheet && SHEETS[sheet];
  const erasedBy =
    user.deletionRequestedAt &&
    words.date(Date.parse(user.deletionRequestedAt) + DURATIONS.erasureDue);

  return (
    <Screen title={t('common.settings')} back={back}>
      <Card sunken>
        <Row gap="md">
          <IconDisc icon={UserRound} size={56} />
          <Column grow>
            <Text variant="cardTitle">{user.name ?? t(`account.roles.${user.role}`)}</Text>
            <Text tone="muted">{formatPhone(user.phone)}</Text>
          </Column>
        </Row>
      </Card>
      {erasedBy ? <Note icon={Trash}>{t('account.deletionDue', { date: erasedBy })}</Note> : null}
      <Column>
        <ListRow
          icon={Languages}
          label={t('account.language')}
          value={ownName}
          onPress={open('language')}
        />
        <ListRow icon={Pencil} label={t('account.changeName')} onPress={open('name')} />
        {user.role === 'driver' && user.driver && (
          <ListRow
            icon={IdCard}
            label={t('account.driverDetails')}
            onPress={() => router.push('/onboarding')}
          />
        )}
        {user.role !== 'verifier' && (
          <ListRow
            icon={ArrowLeftRight}
            label={t(`account.switchTo.${otherRole(user)}`)}
            onPress={open('role')}
          />
        )}
        <ListRow icon={Info} label={t('account.credits')} onPress={open('credits')} />
        <ListRow icon={LogOut} label={t('account.signOut')} onPress={open('signOut')} />
        {!erasedBy && (
          <ListRow danger icon={Trash} label={t('account.deleteData')} onPress={open('deletion')} />
        )}
      </Column>
      {OpenSheet && <OpenSheet user={user} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

/** For a driver who has no tabs yet, because their form is not sent. */
export function PushedSettingsScreen(): ReactNode {
  return <SettingsScreen back />;
}
