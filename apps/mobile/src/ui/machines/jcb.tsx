import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { paint } from './paint';
import { Ground, Stroke, Wheel } from './parts';

export function Jcb(): ReactElement {
  return (
    <G>
      <Ground colour={paint.soilLight} />
      <Path d="M3 98q3-11 11-11t14 11z" fill={paint.soil} />
      <Stroke d="M39 68 33 40 22 31" colour={paint.steel} width={2.4} />
      <Path d="M33 79 26 48l-9-17 6-5 12 19 6 32z" fill={paint.yellowShade} />
      <Path d="M20 22l6 4-14 38-5-2z" fill={paint.yellow} />
      <Path d="M9 60q-9 6-5 16 4 7 17 4l-4-3 3-2-6-14z" fill={paint.tyre} />
      <Stroke d="M22 30h.1M10 61h.1" colour={paint.iron} width={3.4} />
      <Stroke d="M79 60V45" colour={paint.tyre} width={3} />
      <Path d="M42 36h27l6 28H40z" fill={paint.tyre} />
      <Path d="M45 40h9v19H43.5zm12 0h9.5l4.5 21H57z" fill={paint.glass} />
      <Rect x={52} y={28} width={6} height={6} rx={2} fill={paint.orange} />
      <Rect x={38} y={32} width={35} height={5.5} rx={2.7} fill={paint.yellow} />
      <Path d="M36 63h36l2-4 18 3q5 1 5 6v15H36z" fill={paint.yellow} />
      <Path d="M36 78h61v6H36z" fill={paint.iron} />
      <Stroke d="M72 63l20 6 12 17" colour={paint.yellowShade} width={5.5} />
      <Stroke d="M72 63h.1" colour={paint.iron} width={3.4} />
      <Path d="M103 74h7q-3 12 9 20v2h-14q-7-9-2-22z" fill={paint.tyre} />
      <Wheel x={51} y={82} r={16} rim={paint.yellow} />
      <Wheel x={86} y={87} r={11} rim={paint.yellow} />
    </G>
  );
}
