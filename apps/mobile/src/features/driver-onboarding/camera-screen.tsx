import { colour, radius } from '@farm/shared/tokens';
import Camera from 'lucide-react-native/icons/camera';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { Viewfinder, type Shutter } from '@/platform/camera';
import type { LocalFile } from '@/platform/files';
import { Button, Overlay, Screen, Text } from '@/ui';

interface CameraScreenProps {
  onPhoto: (photo: LocalFile) => void;
  onFail: () => void;
  onClose: () => void;
}

export function CameraScreen({ onPhoto, onFail, onClose }: CameraScreenProps): ReactNode {
  const { t } = useTranslation();
  const shutter = useRef<Shutter>(null);
  const [stage, setStage] = useState<'opening' | 'ready' | 'taking'>('opening');
  const label = t('driver.licence.takePhoto');

  const take = (): void => {
    setStage('taking');
    shutter.current?.takePhoto().then(onPhoto, onFail);
  };

  return (
    <Overlay label={label} onClose={onClose}>
      <Screen
        title={t('driver.details.licence')}
        back={onClose}
        scroll={false}
        footer={<Button icon={Camera} label={label} busy={stage !== 'ready'} onPress={take} />}
      >
        <View style={styles.window}>
          <Viewfinder
            ref={shutter}
            onReady={() => setStage((now) => (now === 'opening' ? 'ready' : now))}
            onFail={onFail}
          />
        </View>
        <Text tone="muted" centred>
          {t('driver.licence.hint')}
        </Text>
      </Screen>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colour.text },
});
