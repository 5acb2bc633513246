import { LIMITS } from '@farm/shared';
import { colour, radius } from '@farm/shared/tokens';
import Camera from 'lucide-react-native/icons/camera';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useTranslation } from '@/i18n';
import { askForCamera } from '@/platform/camera';
import {
  discardFile,
  JPEG,
  PDF,
  PNG,
  pickFile,
  shrinkPhoto,
  type LocalFile,
} from '@/platform/files';
import { Button, Column, Note, Text } from '@/ui';
import { CameraScreen } from './camera-screen';

const SIZE_LIMIT = `${LIMITS.licenceBytes / 1024 / 1024} MB`;

interface LicenceFieldProps {
  file: LocalFile | null;
  /** The server has a file from an earlier sending. */
  hasSentOne: boolean;
  isMissing: boolean;
  onChange: (file: LocalFile) => void;
}

export function LicenceField({
  file,
  hasSentOne,
  isMissing,
  onChange,
}: LicenceFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isCameraOpen, setCameraOpen] = useState(false);
  const [trouble, setTrouble] = useState<string | null>(null);

  const keep = (next: LocalFile): void => {
    if (file) discardFile(file);
    setCameraOpen(false);
    setTrouble(null);
    onChange(next);
  };

  const cameraFailed = (): void => {
    setCameraOpen(false);
    setTrouble(t('driver.licence.noCamera'));
  };

  const openCamera = async (): Promise<void> => {
    if (await askForCamera()) setCameraOpen(true);
    else cameraFailed();
  };

  const choose = async (): Promise<void> => {
    const picked = await pickFile([PDF, JPEG, PNG]);
    if (!picked) return;
    if (picked.mimeType !== PDF) return keep(await shrinkPhoto(picked.uri));
    if (picked.size <= LIMITS.licenceBytes) return keep(picked);
    discardFile(picked);
    setTrouble(t('refusals.too_large', { limit: SIZE_LIMIT }));
  };

  const fault = trouble ?? (isMissing ? t('refusals.licence_needed') : null);
  const isPhoto = file !== null && file.mimeType !== PDF;
  return (
    <Column gap="sm">
      <Text variant="label">{t('driver.details.licence')}</Text>
      {isPhoto && (
        <Image
          accessible
          aria-label={t('driver.details.licence')}
          source={{ uri: file.uri }}
          resizeMode="contain"
          style={styles.photo}
        />
      )}
      {file || hasSentOne ? (
        <Note icon={FileCheck}>{t(file ? 'driver.licence.added' : 'driver.licence.kept')}</Note>
      ) : (
        <Text variant="small" tone="muted">
          {t('driver.licence.hint')}
        </Text>
      )}
      {fault !== null && <Note tone="danger">{fault}</Note>}
      <Button
        kind="outlined"
        icon={Camera}
        label={t('driver.licence.takePhoto')}
        onPress={() => void openCamera()}
      />
      <Button
        kind="outlined"
        icon={FileUp}
        label={t('driver.licence.chooseFile')}
        onPress={() => void choose().catch(() => setTrouble(t('refusals.licence_file_type')))}
      />
      {isCameraOpen && (
        <CameraScreen onPhoto={keep} onFail={cameraFailed} onClose={() => setCameraOpen(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { height: 180, borderRadius: radius.input, backgroundColor: colour.sunken },
});
