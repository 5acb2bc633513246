import { useTranslation, useWords } from '@/i18n';
import { shareTextFile } from '@/platform/files';
import { toast } from '@/ui';
import { useExportSheetMutation } from './rate-admin-api';

interface ExportControl {
  label: string;
  busy: boolean;
  onPress: () => void;
}

/** A button's props, for exporting one state's rates or all of India's. */
export function useExportSheet(state?: string): ExportControl {
  const { t } = useTranslation();
  const words = useWords();
  const [fetchSheet, { isLoading }] = useExportSheetMutation();
  const exportSheet = async (): Promise<void> => {
    const { data, error } = await fetchSheet(state);
    if (data === undefined) toast.error(words.failure(error));
    else await shareTextFile(`rates-${state ?? 'india'}.csv`, data, 'text/csv');
  };
  return {
    label: t('verifier.export'),
    busy: isLoading,
    onPress: () => void exportSheet().catch(() => toast.error(t('verifier.exportFailed'))),
  };
}
