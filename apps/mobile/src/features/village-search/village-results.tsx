import type { Place, SearchScope } from '@farm/places';
import { districtOf } from '@farm/places/districts';
import { metresBetween } from '@farm/shared';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation, useWords } from '@/i18n';
import { usePlaceSearch } from '@/places';
import { Column, EmptyState, ListRow, SkeletonCards, Text } from '@/ui';

interface VillageResultsProps {
  name: string;
  scope: SearchScope;
  onPick: (place: Place) => void;
  onChangeState: () => void;
}

/** Further off than this, a place's state is worth saying. */
const FAR_KM = 100;

export const VillageResults = memo(function VillageResults(props: VillageResultsProps): ReactNode {
  const { name, scope, onPick, onChangeState } = props;
  const { t } = useTranslation();
  const words = useWords();
  const { places, failed, retry } = usePlaceSearch(name, scope);

  if (failed) {
    return (
      <EmptyState
        danger
        icon={CloudOff}
        title={t('common.loadFailed')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }
  if (!places) return <SkeletonCards count={4} height={56} />;
  if (places.length === 0 && name === '') {
    return (
      <EmptyState icon={Search} title={t('villages.typeName')} message={t('villages.anyScript')} />
    );
  }
  if (places.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('villages.notFound')}
        message={t('villages.tryAnother')}
        action={{ label: t('villages.chooseState'), onPress: onChangeState }}
      />
    );
  }

  const row = (place: Place, position: number): ReactNode => {
    const district = districtOf(place.region);
    const km = 'near' in scope ? Math.ceil(metresBetween(scope.near, place.at) / 1000) : 0;
    const state = district && km > FAR_KM ? words.state(district.stateKey) : '';
    const areas = new Set([place.subdistrict, district?.name, state].filter(Boolean));
    return (
      <ListRow
        key={position}
        icon={MapPin}
        label={place.name}
        detail={[...areas].join(', ')}
        trailing={
          <Text variant="small" tone="muted" numberOfLines={1} style={styles.distance}>
            {km > 0 ? t('villages.km', { km }) : ''}
          </Text>
        }
        onPress={() => onPick(place)}
      />
    );
  };
  return <Column>{places.map(row)}</Column>;
});

const styles = StyleSheet.create({ distance: { flexShrink: 0 } });
