import { LIMITS } from '@farm/shared';
import { space } from '@farm/shared/tokens';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isRefusal } from '@/api';
import { useTranslation, useWords } from '@/i18n';
import { discardFile, pickFile, readText } from '@/platform/files';
import { Button, EmptyState, Note, Screen, Text } from '@/ui';
import { BulkReview } from './bulk-review';
import { useSendBulkMutation } from './rate-admin-api';

const MEGABYTE = 1024 * 1024;

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const words = useWords();
  const [chosen, setChosen] = useState<{ name?: string; trouble?: string }>({});
  const [send, { data, error, isLoading, originalArgs, reset }] = useSendBulkMutation();

  // Any type may be picked: phones give CSV many types, and the server says what is wrong with the rest.
  const choose = async (): Promise<void> => {
    const file = await pickFile();
    if (!file) return;
    reset();
    if (file.size > LIMITS.rateSheetBytes) {
      const limit = `${LIMITS.rateSheetBytes / MEGABYTE} MB`;
      setChosen({ name: file.name, trouble: t('refusals.too_large', { limit }) });
    } else {
      setChosen({ name: file.name });
      void send({ bulk: { sheet: await readText(file) }, dryRun: true });
    }
    discardFile(file);
  };

  const explain = (failure: unknown): string =>
    isRefusal(failure, 'bad_sheet')
      ? t('refusals.bad_sheet', { detail: `\n${String(failure.params.detail)}` })
      : words.failure(failure);

  if (data && originalArgs) {
    const { bulk } = originalArgs;
    return <BulkReview subtitle={chosen.name ?? ''} bulk={bulk} preview={data} onBack={reset} />;
  }

  const trouble = error ? explain(error) : chosen.trouble;
  return (
    <Screen
      back
      title={t('verifier.import')}
      footer={
        <Button
          label={t('verifier.chooseFile')}
          busy={isLoading}
          onPress={() =>
            void choose().catch(() => setChosen({ trouble: t('verifier.unreadable') }))
          }
        />
      }
    >
      {trouble ? (
        <Note tone="danger" title={chosen.name}>
          {trouble.split('\n').map((line) => (
            <Text key={line} variant="small" tone="danger" selectable style={styles.line}>
              {line}
            </Text>
          ))}
        </Note>
      ) : (
        <EmptyState
          icon={FileSpreadsheet}
          title={t('verifier.sheetTitle')}
          message={t('verifier.sheetHelp')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ line: { marginVertical: space.xs } });
