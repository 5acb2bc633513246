import { space } from '@farm/shared/tokens';
import { useFocusEffect } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { placeName } from '@/features/booking/place-name';
import { homePlaceChosen, homePlaceSensed, selectHomePlace, useHomePlace } from '@/features/draft';
import { useUser } from '@/features/session';
import { VillageSearch } from '@/features/village-search';
import { useTranslation } from '@/i18n';
import { locatePlace } from '@/places';
import { askLocationPermission, getFix, getLocationPermission } from '@/platform/location';
import { useAppDispatch, type AppThunk } from '@/store';
import { Icon, IconButton, MintHeader, Row, Text, toast, Touchable } from '@/ui';

/** Moves Home to where the phone is. Unasked, it leaves a village that was picked by name. */
function followPhone({ isAsked }: { isAsked: boolean }): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const mayMove = (): boolean => isAsked || !selectHomePlace(getState())?.isChosen;
    const permission = await (isAsked ? askLocationPermission() : getLocationPermission());
    const fix = permission === 'granted' && mayMove() ? await getFix() : null;
    const located = fix && (await locatePlace(fix.position).catch(() => null));
    if (!fix || !located || !mayMove()) return false;
    dispatch(homePlaceSensed({ ...located.place, at: fix.position }));
    return true;
  };
}

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const name = useUser()?.name;
  const place = useHomePlace();
  const [isSearching, setSearching] = useState(false);
  const [isLocating, setLocating] = useState(false);

  useFocusEffect(useCallback(() => void dispatch(followPhone({ isAsked: false })), [dispatch]));

  const locate = async (): Promise<void> => {
    setLocating(true);
    const isFound = await dispatch(followPhone({ isAsked: true }));
    setLocating(false);
    if (!isFound) toast.info(t('home.noLocation'));
  };

  const line = place && placeName({ village: place.name, region: place.region });
  return (
    <MintHeader title={name ? t('home.greetingNamed', { name }) : t('home.greeting')}>
      <Row spread style={styles.line}>
        <Touchable
          label={line ? t('home.changeVillage', { place: line }) : undefined}
          style={styles.place}
          onPress={() => setSearching(true)}
        >
          <Icon icon={MapPin} tone="green" />
          <Text variant="strong" tone="green">
            {line ?? t('home.chooseVillage')}
          </Text>
          <Icon icon={ChevronDown} tone="green" />
        </Touchable>
        <IconButton
          icon={LocateFixed}
          label={t('home.useLocation')}
          busy={isLocating}
          onPress={() => void locate()}
        />
      </Row>
      <VillageSearch
        visible={isSearching}
        near={place?.at ?? null}
        onPick={(picked) => {
          dispatch(homePlaceChosen(picked));
          setSearching(false);
        }}
        onClose={() => setSearching(false)}
      />
    </MintHeader>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: -space.xs, marginBottom: -space.sm, marginRight: -space.sm },
  place: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
