import type { LngLat } from '@farm/shared';
import { cardShadow, colour, radius, size } from '@farm/shared/tokens';
import Tractor from 'lucide-react-native/icons/tractor';
import { memo, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useTranslation } from '@/i18n';
import { Icon, type IconShape } from '../icon';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { shifted } from './camera';
import { Anchor } from './surface';
import { useGlide } from './use-glide';
import { useViewport } from './viewport-context';

interface BadgeProps {
  /** A corner's number, A or B, or an icon. */
  sign: string | IconShape;
  tone?: keyof typeof fills;
  large?: boolean;
}

/** The face of a pin. It also stands for that pin beside the map. */
export const PinBadge = memo(function PinBadge({
  sign,
  tone = 'green',
  large,
}: BadgeProps): ReactNode {
  const ink = tone === 'white' ? 'default' : 'inverse';
  return (
    <View aria-hidden style={[styles.badge, fills[tone], large && styles.large]}>
      {typeof sign === 'string' ? (
        <Text variant={large ? 'strong' : 'label'} tone={ink} allowFontScaling={false}>
          {sign}
        </Text>
      ) : (
        <Icon icon={sign} tone={ink} size={large ? 22 : 16} />
      )}
    </View>
  );
});

export const PICKUP_BADGE = { sign: 'A', tone: 'green' } as const;
export const DROP_BADGE = { sign: 'B', tone: 'red' } as const;

interface PinProps extends BadgeProps {
  position: LngLat;
  label: string;
  testID?: string;
}

export function Pin({ position, label, testID, ...badge }: PinProps): ReactNode {
  return (
    <Anchor position={position}>
      <View accessible role="img" aria-label={label} testID={testID} collapsable={false}>
        <PinBadge {...badge} />
      </View>
    </Anchor>
  );
}

export function DriverPin({ position }: { position: LngLat }): ReactNode {
  const { t } = useTranslation();
  const shown = useGlide(position);
  const label = t('marker.driver');
  return (
    <Pin position={shown} label={label} testID="driver-marker" sign={Tractor} tone="dark" large />
  );
}

/** Where the phone is. */
export const HereDot = memo(function HereDot({ position }: { position: LngLat }): ReactNode {
  const { t } = useTranslation();
  return (
    <Anchor position={position}>
      <View
        accessible
        role="img"
        aria-label={t('marker.you')}
        collapsable={false}
        style={styles.here}
      >
        <View style={styles.glow} />
        <View style={styles.dot} />
      </View>
    </Anchor>
  );
});

interface PinButtonProps extends PinProps {
  selected?: boolean;
  onPress: () => void;
  /** Makes the pin draggable. Called on every move, and last with `dropped`. */
  onDrag?: (place: LngLat, dropped: boolean) => void;
}

/** A finger wobbles this much during a tap. */
const DRAG_AFTER_PIXELS = 8;

export function PinButton(props: PinButtonProps): ReactNode {
  const { position, label, selected, onPress, onDrag, large, sign, tone } = props;
  const { zoom } = useViewport();
  const grab = useRef({ x: 0, y: 0, from: position, to: position, dragging: false });

  const travel = ({ nativeEvent }: GestureResponderEvent): [number, number] => [
    nativeEvent.pageX - grab.current.x,
    nativeEvent.pageY - grab.current.y,
  ];
  const move = (event: GestureResponderEvent): void => {
    grab.current.dragging = true;
    grab.current.to = shifted(grab.current.from, travel(event), zoom);
    onDrag?.(grab.current.to, false);
  };
  const drop = (): void => onDrag?.(grab.current.to, true);

  return (
    <Anchor position={position} touchable>
      <View
        collapsable={false}
        onStartShouldSetResponderCapture={({ nativeEvent: { pageX: x, pageY: y } }) => {
          grab.current = { x, y, from: position, to: position, dragging: false };
          return false;
        }}
        onMoveShouldSetResponderCapture={(event) =>
          Boolean(onDrag) && Math.hypot(...travel(event)) > DRAG_AFTER_PIXELS
        }
        onResponderGrant={move}
        onResponderMove={move}
        onResponderTerminationRequest={() => false}
        onResponderRelease={drop}
        onResponderTerminate={drop}
      >
        <Touchable
          label={label}
          selected={selected}
          style={styles.target}
          onPress={() => {
            // A browser ends a drag with a click.
            if (!grab.current.dragging) onPress();
            grab.current.dragging = false;
          }}
        >
          {selected && <View style={styles.halo} />}
          <PinBadge sign={sign} tone={tone} large={large || selected} />
        </Touchable>
      </View>
    </Anchor>
  );
}

const fills = StyleSheet.create({
  green: { backgroundColor: colour.action },
  red: { backgroundColor: colour.danger },
  dark: { backgroundColor: colour.text },
  white: { backgroundColor: colour.page, borderColor: colour.action },
});

const styles = StyleSheet.create({
  badge: {
    minWidth: 28,
    height: 28,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colour.page,
    boxShadow: cardShadow,
  },
  large: { minWidth: 36, height: 36 },
  here: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center' },
  glow: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.round,
    backgroundColor: colour.text,
    opacity: 0.15,
  },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colour.page,
    backgroundColor: colour.text,
  },
  target: { alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    width: size.target,
    height: size.target,
    borderRadius: radius.round,
    backgroundColor: colour.gold,
  },
});
