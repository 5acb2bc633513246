export {
  FIELD_ZOOM,
  pixelOffset,
  pixelsBetween,
  spacedOut,
  visibleBounds,
  type Focus,
  type Viewport,
} from './camera';
export { MapCanvas, type MapCanvasProps, type MapHandle } from './map-canvas';
export { MapLabel } from './map-label';
export { DriverPin, DROP_BADGE, HereDot, PICKUP_BADGE, Pin, PinBadge, PinButton } from './pins';
export { useViewport } from './viewport-context';
