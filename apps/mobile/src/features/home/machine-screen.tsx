import { MACHINE_TYPES, unitOf, type MachineType } from '@farm/shared';
import { radius, space } from '@farm/shared/tokens';
import { Redirect, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Fuel from 'lucide-react-native/icons/fuel';
import Tractor from 'lucide-react-native/icons/tractor';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHomePlace } from '@/features/draft';
import { AvailabilityNote, useNearbyCounts } from '@/features/rates';
import { useTranslation, useWords } from '@/i18n';
import { Button, Column, ListRow, Note, Screen, Skeleton, Text } from '@/ui';
import { MachineDrawing, tintOf } from '@/ui/machines/machine-drawing';
import { RatesFailure, RatesNote } from './rates-note';
import { useLocalRates } from './use-local-rates';
import { useOpenDraft } from './use-open-draft';

function MachineDetails({ machineType }: { machineType: MachineType }): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const at = useHomePlace()?.at ?? null;
  const { district, isLoading } = useLocalRates();
  const drivers = useNearbyCounts(at)?.[machineType];
  const openDraft = useOpenDraft();
  const rate = district?.byMachine[machineType];
  const ground = { backgroundColor: tintOf(machineType).ground };

  return (
    <Screen
      back
      title={words.machine(machineType)}
      footer={<Button label={t('home.markPlace')} onPress={() => openDraft(machineType)} />}
    >
      <Column style={[styles.hero, ground]}>
        <MachineDrawing machineType={machineType} size={168} />
        {isLoading && <Skeleton height={space.xxl} width={160} />}
        {rate && (
          <Text variant="section" centred>
            {words.rate(rate.pricePerUnit, unitOf(machineType))}
          </Text>
        )}
        {rate && rate.minCharge > 0 && (
          <Text variant="small" tone="muted" centred>
            {t('home.minimum', { amount: rate.minCharge })}
          </Text>
        )}
      </Column>
      <RatesFailure />
      <RatesNote />
      <AvailabilityNote machineType={machineType} at={at} />
      {drivers ? <Note icon={Users} title={t('home.drivers', { count: drivers })} /> : null}
      <Column>
        <ListRow
          icon={Tractor}
          label={t('home.whatItDoes')}
          detail={t(`home.does.${machineType}`)}
        />
        <ListRow
          icon={CalendarDays}
          label={t('home.whenToUse')}
          detail={t(`home.when.${machineType}`)}
        />
        <ListRow
          icon={Fuel}
          label={t('home.priceCovers')}
          detail={t(`price.included.${unitOf(machineType)}`)}
        />
      </Column>
    </Screen>
  );
}

export function MachineScreen(): ReactNode {
  const { type } = useLocalSearchParams();
  const machineType = MACHINE_TYPES.find((known) => known === type);
  return machineType ? <MachineDetails machineType={machineType} /> : <Redirect href="/farmer" />;
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', padding: space.md, borderRadius: radius.card },
});
