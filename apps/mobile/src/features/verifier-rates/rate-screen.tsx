import type { District } from '@farm/places/districts';
import {
  LIMITS,
  MACHINE_TYPES,
  isBigChange,
  unitOf,
  type MachineType,
  type Tariff,
} from '@farm/shared';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { MoreButton } from '@/features/verifier/paging';
import { useTranslation, useWords } from '@/i18n';
import { Button, Note, QueryView, Screen, TextField } from '@/ui';
import { MachineDrawing } from '@/ui/machines/machine-drawing';
import { ChangeSheet } from './change-sheet';
import { LeaveGuard } from './leave-guard';
import { BackToRates, useRoutedDistrict } from './navigation';
import { useRateHistoryInfiniteQuery } from './rate-admin-api';
import { useRateForm } from './rate-form';
import { RateHistory } from './rate-history';
import { useRateSaver } from './rate-saver';
import { RequestShares } from './request-shares';
import { SampleQuote } from './sample-quote';

function RateEditor(props: { district: District; machineType: MachineType }): ReactNode {
  const { district, machineType } = props;
  const { t } = useTranslation();
  const words = useWords();
  const subject = { region: district.region, machineType };
  const unit = unitOf(machineType);
  const history = useRateHistoryInfiniteQuery(subject);
  const form = useRateForm(history.currentData?.pages[0]?.[0]);
  const saver = useRateSaver(subject, form);
  const [hasTried, setTried] = useState(false);
  const [asking, setAsking] = useState<{ after: Tariff | null } | null>(null);
  const { base, tariff } = form;

  const submit = (): void => {
    setTried(true);
    if (!tariff || saver.isBusy) return;
    if (base && isBigChange(base, tariff)) setAsking({ after: tariff });
    else void saver.save(tariff);
  };

  const field = (part: keyof Tariff, label: string): ReactNode => {
    const fault = form.faultOf(part);
    const cause = fault === 'blank' && part === 'minCharge' ? 'blank_minimum' : fault;
    const isShown = cause && (hasTried || fault !== 'blank');
    return (
      <TextField
        large
        selectTextOnFocus
        prefix="₹"
        inputMode="numeric"
        label={label}
        value={form.texts[part]}
        error={isShown ? t(`sheet.${cause}`, { max: LIMITS.maxRupees }) : null}
        onChangeText={(text) => form.type(part, text)}
        onSubmitEditing={submit}
      />
    );
  };

  const rate = tariff && words.rate(tariff.pricePerUnit, unit);
  const footer = (
    <>
      {saver.failure && <Note tone="danger">{saver.failure}</Note>}
      <Button
        label={rate ? t('verifier.saveRate', { rate }) : t('common.save')}
        busy={saver.isBusy}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen
      back
      title={words.machine(machineType)}
      subtitle={`${district.name}, ${words.state(district.stateKey)}`}
      action={<MachineDrawing machineType={machineType} size={48} />}
      footer={history.currentData && footer}
    >
      <QueryView query={history}>
        {({ pages }) => (
          <>
            {field('pricePerUnit', t(`verifier.${unit}Price`))}
            {field('minCharge', t('verifier.minCharge'))}
            {tariff && <SampleQuote unit={unit} tariff={tariff} before={base} />}
            <RequestShares {...subject} />
            <RateHistory
              machineType={machineType}
              records={pages.flat()}
              onRevert={(after) => setAsking({ after })}
            />
            <MoreButton query={history} />
            {base && (
              <Button
                compact
                kind="danger"
                label={t('verifier.withdraw')}
                onPress={() => setAsking({ after: null })}
              />
            )}
          </>
        )}
      </QueryView>
      {asking && (
        <ChangeSheet
          machineType={machineType}
          before={base}
          after={asking.after}
          onConfirm={() => {
            setAsking(null);
            void saver.save(asking.after);
          }}
          onClose={() => setAsking(null)}
        />
      )}
      <LeaveGuard active={form.isChanged && !saver.isDone} />
    </Screen>
  );
}

export function RateScreen(): ReactNode {
  const district = useRoutedDistrict();
  const params = useLocalSearchParams<{ machineType?: string }>();
  const machineType = MACHINE_TYPES.find((type) => type === params.machineType);
  if (!district || !machineType) return <BackToRates />;
  return <RateEditor district={district} machineType={machineType} />;
}
