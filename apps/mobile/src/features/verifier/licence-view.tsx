import type { DriverReview } from '@farm/shared/contracts';
import { colour, radius } from '@farm/shared/tokens';
import FileText from 'lucide-react-native/icons/file-text';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useTranslation } from '@/i18n';
import { PDF, openFile } from '@/platform/files';
import { Button, Note, QueryView, Skeleton } from '@/ui';
import { useLicenceQuery } from './verifier-api';

const PHOTO_HEIGHT = 200;

export function LicenceView({ driver }: { driver: DriverReview }): ReactNode {
  const { t } = useTranslation();
  const { userId, submittedAt, licenceType } = driver;
  const query = useLicenceQuery({ userId, submittedAt }, { refetchOnReconnect: false });
  const [hasNoViewer, setNoViewer] = useState(false);
  const isPdf = licenceType === PDF;
  return (
    <QueryView query={query} skeleton={<Skeleton height={isPdf ? 48 : PHOTO_HEIGHT} />}>
      {(file) => (
        <>
          {!isPdf && (
            <Image
              accessible
              aria-label={t('verifier.licencePhoto')}
              source={{ uri: file.uri }}
              resizeMode="contain"
              style={styles.photo}
            />
          )}
          <Button
            compact
            kind={isPdf ? 'outlined' : 'plain'}
            icon={isPdf ? FileText : ZoomIn}
            label={t(isPdf ? 'verifier.openPdf' : 'verifier.openPhoto')}
            onPress={() => void openFile(file).catch(() => setNoViewer(true))}
          />
          {hasNoViewer && <Note tone="danger">{t('verifier.cannotOpen')}</Note>}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  photo: { height: PHOTO_HEIGHT, borderRadius: radius.input, backgroundColor: colour.sunken },
});
