import type { LngLat } from '@farm/shared';
import { colour, space } from '@farm/shared/tokens';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTranslation } from '@/i18n';
import { Note } from '../note';
import { middleOf, type Camera, type Focus, type Insets, type Size, type Viewport } from './camera';
import { gridOf } from './grid';
import { ScaleBar } from './scale-bar';
import { featuresOf, type Shapes } from './shapes';
import { Surface } from './surface';
import { useCamera } from './use-camera';
import { ViewportContext } from './viewport-context';

export interface MapHandle {
  /** The zoom, and the place in the middle of the uncovered part, as they are on this frame. */
  look: () => Camera;
}

export interface MapCanvasProps {
  /** For satellite imagery. Without it, or without signal, the map shows a grid. */
  token: string | null;
  /** The map travels whenever this is a new object, so keep it stable. */
  focus: Focus;
  /** Redrawn whenever this is a new object. */
  shapes: Shapes;
  insets: Insets;
  /** How much of the foot is covered. The scale bar and credits sit above it. */
  footer?: number;
  /** Without this the map is a picture, and lets the page scroll over it. */
  onPress?: (place: LngLat) => void;
  /** Its centre is the middle of the uncovered part. */
  onRest?: (viewport: Viewport) => void;
  ref?: Ref<MapHandle>;
  /** Pins and labels. */
  children?: ReactNode;
}

const TRAVEL_MS = 400;

/** The app's one map. It fills its parent. */
export function MapCanvas(props: MapCanvasProps): ReactNode {
  const { t } = useTranslation();
  const [size, setSize] = useState<Size | null>(null);
  const [failed, setFailed] = useState(false);
  const fail = useCallback(() => setFailed(true), []);
  const { top, bottom } = props.insets;
  const uncovered = { top, bottom };
  return (
    <View
      testID="map-canvas"
      style={styles.canvas}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen under another one is laid out with no size.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {failed ? (
        <View style={[styles.failure, uncovered]}>
          <Note
            tone="danger"
            action={{ label: t('common.retry'), onPress: () => setFailed(false) }}
          >
            {t('marker.mapFailed')}
          </Note>
        </View>
      ) : (
        size && <SizedMap {...props} size={size} onFail={fail} />
      )}
    </View>
  );
}

function SizedMap(props: MapCanvasProps & { size: Size; onFail: () => void }): ReactNode {
  const { focus, size, insets, shapes, footer = 0, onPress, onRest, ref } = props;
  const { sent, resting, onMove, present } = useCamera(focus, size, insets);
  const viewport = useMemo(() => ({ ...resting, ...size }), [resting, size]);
  const grid = useMemo(() => gridOf(viewport), [viewport]);
  const features = useMemo(() => featuresOf(shapes), [shapes]);
  const isStill = useReducedMotion();

  const report = useEffectEvent((at: Viewport) =>
    onRest?.({ ...at, centre: middleOf(at, insets) }),
  );
  useEffect(() => report(viewport), [viewport]);
  useImperativeHandle(ref, () => ({
    look: () => ({ centre: middleOf(present(), insets), zoom: present().zoom }),
  }));

  return (
    <ViewportContext value={viewport}>
      <Surface
        token={props.token}
        camera={sent}
        travelMs={isStill ? 0 : TRAVEL_MS}
        grid={grid}
        shapes={features}
        footer={footer}
        interactive={Boolean(onPress)}
        onPress={(place) => onPress?.(place)}
        onMove={onMove}
        onFail={props.onFail}
      >
        {props.children}
      </Surface>
      <ScaleBar footer={footer} />
    </ViewportContext>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colour.mint },
  failure: { position: 'absolute', left: space.lg, right: space.lg, justifyContent: 'center' },
});
