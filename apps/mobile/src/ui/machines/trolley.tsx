import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { paint } from './paint';
import { Ground, row, Stroke, Wheel } from './parts';

const SACK = 'q-3-7-1-13 1-4 6-4 7-1.5 14 0 5 0 6 4 2 6-1 13z';

export function Trolley(): ReactElement {
  return (
    <G>
      <Ground colour={paint.soilLight} />
      <Path d={row([24, 52], 38, SACK)} fill={paint.straw} stroke={paint.soil} strokeWidth={1.2} />
      <Path
        d={row([11, 38, 65], 53, SACK)}
        fill={paint.cream}
        stroke={paint.soil}
        strokeWidth={1.2}
      />
      <Stroke
        d={row([30, 58], 29, 'h12') + row([17, 44, 71], 44, 'h12')}
        colour={paint.red}
        width={2}
      />
      <Stroke d="M14 78h78l16 5M99 81v14m-3 0h6" colour={paint.iron} width={4} />
      <Circle cx={112} cy={84} r={3.6} fill="none" stroke={paint.iron} strokeWidth={2.6} />
      <Rect x={7} y={51} width={86} height={25} rx={2} fill={paint.blue} />
      <Stroke d={row([9, 36, 64, 91], 52, 'v22')} colour={paint.blueShade} width={3.4} />
      <Path d={row([22.5, 50, 77.5], 56, 'l7 6-7 6-7-6z')} fill={paint.yellow} />
      <Stroke d={row([22.5, 50, 77.5], 62, 'h.1')} colour={paint.red} width={4} />
      <Stroke d="M6 51h88" colour={paint.red} width={4} />
      <Stroke d="M7 75h86" colour={paint.blueShade} width={4} />
      <Wheel x={42} y={84} r={14.5} rim={paint.red} />
    </G>
  );
}
