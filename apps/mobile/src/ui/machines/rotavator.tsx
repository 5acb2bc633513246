import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { paint } from './paint';
import { row, Soil, Stroke } from './parts';

const BLADE_ANGLES = [0, 60, 120, 180, 240, 300];
const FLANGES = [20, 33, 46, 59];

export function Rotavator(): ReactElement {
  return (
    <G>
      <Stroke d="M32 46l16-22 16 22" colour={paint.iron} width={4.5} />
      <Circle cx={48} cy={24} r={4.5} fill={paint.orange} />
      <Stroke d="M48 40H14" colour={paint.steel} width={4} />
      <Rect x={40} y={34} width={16} height={13} rx={3} fill={paint.tyre} />
      <Soil />
      <Path d={row([8, 22, 36, 50], 92, 'q7-8 14 0z')} fill={paint.soil} />
      <Stroke d="M12 77h70" colour={paint.tyre} width={5} />
      <Stroke d={row(FLANGES, 64, 'v20q0 6 7 7')} colour={paint.iron} width={4} />
      <Stroke d={row(FLANGES, 77, 'q-5 3-6 9')} colour={paint.steel} width={3} />
      <Path d="M10 68V58q0-13 14-13h64v23z" fill={paint.orange} />
      <Path d="M10 64h60v5H10z" fill={paint.orangeShade} />
      <Stroke d="M24 54h34" colour={paint.cream} width={3.5} />
      <Rect x={4} y={37} width={13} height={46} rx={6.5} fill={paint.orangeShade} />
      <Path d="M62 72a27 27 0 0 1 54 0l1 8h-5l-2-8z" fill={paint.orangeShade} />
      <Circle cx={89} cy={73} r={22.5} fill={paint.cream} />
      {BLADE_ANGLES.map((angle) => (
        <Path
          key={angle}
          d="M-3-4v-8q0-8 8-8.5l7 3-1 2.5H7q-4 0-4 5v6z"
          fill={paint.iron}
          transform={`translate(89 73) rotate(${angle})`}
        />
      ))}
      <Circle cx={89} cy={73} r={7} fill={paint.orange} />
      <Circle cx={89} cy={73} r={2.5} fill={paint.tyre} />
      <Path d="M66 97q4-9 11-5 6-4 12 0 6-5 12-1 8-5 13 3l-4 8H66z" fill={paint.soil} />
      <Stroke
        d="M16 98h.1M29 99h.1M43 97h.1M56 99h.1M70 98h.1M84 99h.1M97 97h.1M108 98h.1"
        colour={paint.soilShade}
        width={3.4}
      />
    </G>
  );
}
