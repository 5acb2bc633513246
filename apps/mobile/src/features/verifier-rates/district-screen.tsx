import type { District } from '@farm/places/districts';
import { MACHINE_TYPES, unitOf } from '@farm/shared';
import type { Rate } from '@farm/shared/contracts';
import { colour, space } from '@farm/shared/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation, useWords } from '@/i18n';
import { Button, Column, Icon, QueryView, Row, Screen, Text, Touchable } from '@/ui';
import { MachineDrawing } from '@/ui/machines/machine-drawing';
import { BackToRates, open, useRoutedDistrict } from './navigation';
import { useRateTableQuery, type Subject } from './rate-admin-api';
import { RequestShares } from './request-shares';

function MachineRate({ rate, ...subject }: Subject & { rate: Rate | undefined }): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const { machineType } = subject;
  const minimum = rate && t('verifier.minimum', { amount: rate.minCharge });
  return (
    <Touchable style={styles.line} onPress={() => open.rate(subject)}>
      <Row gap="md">
        <MachineDrawing machineType={machineType} size={56} />
        <Column grow>
          <Text variant="strong">{words.machine(machineType)}</Text>
          <Text tone={rate ? 'default' : 'danger'}>
            {rate ? words.rate(rate.pricePerUnit, unitOf(machineType)) : t('verifier.noRate')}
          </Text>
          {rate && (
            <Text variant="small" tone="muted">
              {rate.isSample ? `${minimum} · ${t('verifier.sample')}` : minimum}
            </Text>
          )}
        </Column>
        <Icon icon={ChevronRight} tone="muted" />
      </Row>
      <RequestShares {...subject} />
    </Touchable>
  );
}

function DistrictRates({ district }: { district: District }): ReactNode {
  const words = useWords();
  const { t } = useTranslation();
  const { region, name, stateKey } = district;
  const query = useRateTableQuery(stateKey);
  const rates = query.currentData?.find((each) => each.region === region)?.rates ?? [];
  return (
    <Screen
      back
      title={name}
      subtitle={words.state(stateKey)}
      onRefresh={query.refetch}
      footer={
        rates.length > 0 && (
          <Button
            kind="outlined"
            icon={Copy}
            label={t('verifier.copy')}
            onPress={() => open.copy(region)}
          />
        )
      }
    >
      <QueryView query={query}>
        {() => (
          <Column>
            {MACHINE_TYPES.map((type) => (
              <MachineRate
                key={type}
                region={region}
                machineType={type}
                rate={rates.find(({ machineType }) => machineType === type)}
              />
            ))}
          </Column>
        )}
      </QueryView>
    </Screen>
  );
}

export function DistrictScreen(): ReactNode {
  const district = useRoutedDistrict();
  return district ? <DistrictRates district={district} /> : <BackToRates />;
}

const styles = StyleSheet.create({
  line: {
    gap: space.sm,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colour.hairline,
  },
});
