import LocateOff from 'lucide-react-native/icons/locate-off';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { openLocationSettings } from '@/platform/location';
import { Button, Note, Sheet } from '@/ui';

interface NoLocationSheetProps {
  visible: boolean;
  onSearch: () => void;
  onClose: () => void;
}

export const NoLocationSheet = memo(function NoLocationSheet({
  onSearch,
  ...sheet
}: NoLocationSheetProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button icon={Search} label={t('marker.search')} onPress={onSearch} />
      {openLocationSettings && (
        <Button kind="outlined" label={t('marker.openSettings')} onPress={openLocationSettings} />
      )}
    </>
  );
  return (
    <Sheet title={t('marker.noLocationTitle')} footer={footer} {...sheet}>
      <Note tone="plain" icon={LocateOff}>
        {t('marker.noLocation')}
      </Note>
    </Sheet>
  );
});
