import {
  anchorOf,
  centreOf,
  distinctCorners,
  type LineString,
  type LngLat,
  type Site,
} from '@farm/shared';
import type { Booking } from '@farm/shared/contracts';
import { radius, size, space } from '@farm/shared/tokens';
import MapPin from 'lucide-react-native/icons/map-pin';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { IconButton } from '@/ui';
import {
  DriverPin,
  DROP_BADGE,
  FIELD_ZOOM,
  PICKUP_BADGE,
  Pin,
  pixelsBetween,
  useViewport,
} from '@/ui/map';
import { VillageMap } from './village-map';

interface SiteMapProps {
  site: Site & Partial<Pick<Booking, 'routeKind'>>;
  routeLine?: LineString | null;
  driver?: LngLat | null;
  height?: number;
}

const INSETS = { top: 0, right: size.target - space.sm, bottom: space.md, left: 0 };

/** A booked site and its driver, kept in view. It takes no gestures, so the page scrolls over it. */
export function SiteMap({ site, routeLine, driver, height = 220 }: SiteMapProps): ReactNode {
  const { t } = useTranslation();
  const [isClose, setClose] = useState(false);
  const { fieldPolygon, pickup, drop, routeKind } = site;

  const { shapes, places, pinsAt } = useMemo(() => {
    const field = distinctCorners(fieldPolygon?.coordinates[0] ?? []);
    const pins = [pickup, drop].flatMap((pin) => (pin ? [pin.coordinates] : []));
    const route = routeLine?.coordinates ?? [];
    const line = routeKind === 'road' ? { route } : { dashed: pins };
    return {
      shapes: { field, ...line },
      places: [...field, ...pins, ...route],
      pinsAt: fieldPolygon ? [centreOf(field)] : pins,
    };
  }, [fieldPolygon, pickup, drop, routeLine, routeKind]);

  const [lng, lat] = driver && !isClose ? driver : [];
  const focus = useMemo(() => {
    const others: LngLat[] = lng === undefined || lat === undefined ? [] : [[lng, lat]];
    return { places: [...places, ...others], zoom: FIELD_ZOOM };
  }, [places, lng, lat]);

  if (places.length === 0) return null;
  const extent = { height };
  return (
    <View style={[styles.frame, extent]}>
      <VillageMap focus={focus} shapes={shapes} insets={INSETS} pinsAt={pinsAt}>
        <SitePins site={site} />
        {driver && <DriverPin position={driver} />}
      </VillageMap>
      {driver && (
        <IconButton
          kind="floating"
          icon={isClose ? ZoomOut : ZoomIn}
          label={t(isClose ? 'marker.showAll' : 'marker.showSite')}
          style={styles.toggle}
          onPress={() => setClose(!isClose)}
        />
      )}
    </View>
  );
}

/** A field that reaches this far from its middle can be seen without a pin. */
const PLAIN_FIELD_PIXELS = 20;

function SitePins({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation();
  const { zoom } = useViewport();
  const start = anchorOf(site);
  if (!start) return null;
  if (site.drop) {
    return (
      <>
        <Pin position={start} label={t('marker.pickup')} {...PICKUP_BADGE} />
        <Pin position={site.drop.coordinates} label={t('marker.drop')} {...DROP_BADGE} />
      </>
    );
  }
  const isPlain = site.fieldPolygon?.coordinates[0].some(
    (corner) => pixelsBetween(start, corner, zoom) > PLAIN_FIELD_PIXELS,
  );
  return isPlain ? null : <Pin position={start} label={t('marker.site')} sign={MapPin} />;
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, overflow: 'hidden' },
  toggle: { position: 'absolute', top: space.sm, right: space.sm },
});
