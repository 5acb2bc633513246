// For the web map only: on a phone, Mapbox's own view shows its logo and credits.
import { colour, radius, size, space } from '@farm/shared/tokens';
import Info from 'lucide-react-native/icons/info';
import { useState, type CSSProperties, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { Icon } from '../icon';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { IMAGERY_CREDITS } from './style';

/** The logo must not be redrawn, and this is where Mapbox publishes it. */
const LOGO_STYLES = 'https://api.mapbox.com/mapbox-gl-js/v1.13.3/mapbox-gl.css';
const LOGO: CSSProperties = { margin: 0, pointerEvents: 'auto' };
const NEW_TAB = { target: '_blank', rel: 'noreferrer' };

export function ImageryCredit({ bottom }: { bottom: number }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const improve = { name: t('marker.improveMap'), url: 'https://www.mapbox.com/map-feedback/' };
  const place = { bottom };
  return (
    <View style={[styles.credit, place]}>
      <link rel="stylesheet" href={LOGO_STYLES} />
      {isOpen && (
        <View style={styles.links}>
          {[...IMAGERY_CREDITS, improve].map(({ name, url }) => (
            <a key={url} href={url} {...NEW_TAB}>
              <Text variant="caption">{name}</Text>
            </a>
          ))}
        </View>
      )}
      <Touchable
        label={t('marker.mapCredits')}
        selected={isOpen}
        style={styles.toggle}
        onPress={() => setOpen(!isOpen)}
      >
        <View style={styles.disc}>
          <Icon icon={Info} />
        </View>
      </Touchable>
      <a
        className="mapboxgl-ctrl-logo"
        aria-label="Mapbox"
        href="https://www.mapbox.com/"
        style={LOGO}
        {...NEW_TAB}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    right: space.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingBottom: space.xs,
    pointerEvents: 'box-none',
  },
  toggle: { alignItems: 'flex-end', justifyContent: 'flex-end', paddingRight: space.xs },
  disc: { borderRadius: radius.round, backgroundColor: colour.page },
  links: {
    position: 'absolute',
    right: size.target,
    bottom: size.target * 2,
    width: size.target * 4,
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.input,
    backgroundColor: colour.page,
  },
});
