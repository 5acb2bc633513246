import { colour, radius, space } from '@farm/shared/tokens';
import Check from 'lucide-react-native/icons/check';
import Power from 'lucide-react-native/icons/power';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useConnection } from '@/api';
import { useTranslation } from '@/i18n';
import { Column, Icon, Text, Touchable } from '@/ui';

interface OnlineSwitchProps {
  isOnline: boolean;
  isBusy: boolean;
  onPress: () => void;
}

/** The whole row is the switch: the system's own is too small for a moving tractor. */
export function OnlineSwitch({ isOnline, isBusy, onPress }: OnlineSwitchProps): ReactNode {
  const { t } = useTranslation();
  const getsRequests = useConnection() === 'online' && isOnline;
  return (
    <Touchable
      role="switch"
      label={t('driver.home.online')}
      selected={isOnline}
      disabled={isBusy}
      aria-busy={isBusy}
      style={styles.row}
      onPress={onPress}
    >
      <Column grow>
        <Text variant="cardTitle" tone={isOnline ? 'green' : 'default'}>
          {t(isOnline ? 'driver.home.online' : 'driver.home.offline')}
        </Text>
        <Text variant="small" tone="muted">
          {t(getsRequests ? 'driver.home.onlineDetail' : 'driver.home.offlineDetail')}
        </Text>
      </Column>
      <View style={[styles.track, isOnline && styles.on]}>
        <View style={styles.thumb}>
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colour.action} />
          ) : (
            <Icon icon={isOnline ? Check : Power} size={18} tone={isOnline ? 'green' : 'muted'} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginTop: space.sm,
    marginBottom: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colour.page,
  },
  track: {
    width: 64,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colour.textMuted,
  },
  on: { alignItems: 'flex-end', backgroundColor: colour.action },
  thumb: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colour.page,
  },
});
