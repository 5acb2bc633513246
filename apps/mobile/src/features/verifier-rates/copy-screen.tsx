import { DISTRICTS, type District } from '@farm/places/districts';
import { useState, type ReactNode } from 'react';
import { useTranslation, useWords } from '@/i18n';
import { Button, ChoiceRow, Column, Divider, Note, Screen } from '@/ui';
import { BulkReview } from './bulk-review';
import { BackToRates, useRoutedDistrict } from './navigation';
import { useSendBulkMutation } from './rate-admin-api';

function CopyRates({ source }: { source: District }): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const [to, setTo] = useState<string[]>([]);
  const [onlyMissing, setOnlyMissing] = useState(false);
  const [send, { data, error, isLoading, originalArgs, reset }] = useSendBulkMutation();
  const subtitle = t('verifier.copyFrom', { district: source.name });
  if (data && originalArgs) {
    return (
      <BulkReview subtitle={subtitle} bulk={originalArgs.bulk} preview={data} onBack={reset} />
    );
  }

  const others = DISTRICTS.filter(
    ({ stateKey, region }) => stateKey === source.stateKey && region !== source.region,
  );
  const hasAll = to.length > 0 && to.length === others.length;
  const toggle = (region: string): void =>
    setTo(to.includes(region) ? to.filter((each) => each !== region) : [...to, region]);
  const copy = { from: source.region, to, onlyMissing };

  const footer = (
    <>
      {error ? <Note tone="danger">{words.failure(error)}</Note> : null}
      <Button
        label={t('verifier.preview')}
        disabled={to.length === 0}
        busy={isLoading}
        onPress={() => void send({ bulk: { copy }, dryRun: true })}
      />
    </>
  );

  return (
    <Screen back title={t('verifier.copy')} subtitle={subtitle} footer={footer}>
      <ChoiceRow
        multiple
        label={t('verifier.keepExisting')}
        selected={onlyMissing}
        onPress={() => setOnlyMissing(!onlyMissing)}
      />
      <Divider />
      <Column gap="sm">
        <ChoiceRow
          multiple
          label={t('verifier.allDistricts', { state: words.state(source.stateKey) })}
          selected={hasAll}
          onPress={() => setTo(hasAll ? [] : others.map(({ region }) => region))}
        />
        {others.map(({ region, name }) => (
          <ChoiceRow
            multiple
            key={region}
            label={name}
            selected={to.includes(region)}
            onPress={() => toggle(region)}
          />
        ))}
      </Column>
    </Screen>
  );
}

export function CopyScreen(): ReactNode {
  const source = useRoutedDistrict();
  return source ? <CopyRates source={source} /> : <BackToRates />;
}
