import { useCallback, useEffect, useRef, useState } from 'react';
import { cameraFor, type Camera, type Focus, type Insets, type Size } from './camera';

/** A pan reports every frame, but the grid and labels are redrawn only after this much stillness. */
const REST_MS = 120;

interface Cameras {
  /** Where the map was last sent. */
  sent: Camera;
  /** Where it last came to rest, which differs once the person has moved it. */
  resting: Camera;
  onMove: (camera: Camera) => void;
  /** Where it is on this frame. */
  present: () => Camera;
}

/** Only a new focus moves the map. Controls that grow or shrink must not shift it under a finger. */
export function useCamera(focus: Focus, size: Size, insets: Insets): Cameras {
  const [sent, setSent] = useState(() => ({ focus, camera: cameraFor(focus, size, insets) }));
  if (sent.focus !== focus) setSent({ focus, camera: cameraFor(focus, size, insets) });

  const [resting, setResting] = useState(sent.camera);
  const latest = useRef(sent.camera);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const onMove = useCallback((camera: Camera) => {
    latest.current = camera;
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setResting(camera), REST_MS);
  }, []);
  const present = useCallback(() => latest.current, []);

  return { sent: sent.camera, resting, onMove, present };
}
