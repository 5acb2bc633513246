import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { paint } from './paint';
import { row, Soil, Stroke } from './parts';

const TUBES = [36, 56, 76, 96];

export function Seeder(): ReactElement {
  return (
    <G>
      <Soil />
      <Path d="M28 27q16-15 38-9 22-6 38 9z" fill={paint.yellow} />
      <Stroke
        d="M42 22l2-1m9 0 2 1m10 0 2-1m10 0 2 1m9-1 2 1"
        colour={paint.orangeShade}
        width={2}
      />
      <Stroke d="M29 50v18m74-18v18M16 68h94" colour={paint.iron} width={4} />
      <Stroke d={row(TUBES, 54, 'c-5 7 4 11 0 20')} colour={paint.green} width={4.5} />
      <Path d={row(TUBES, 73, 'm-4 0h8l-2 8h-4z')} fill={paint.tyre} />
      <Path d="M22 28h88l-6 26H28z" fill={paint.red} />
      <Path d="M27 50h78l-1.5 6h-75z" fill={paint.redShade} />
      <Rect x={19} y={25} width={94} height={5} rx={2.5} fill={paint.redShade} />
      <Circle cx={66} cy={40} r={11} fill={paint.cream} />
      <Stroke d="M66 48v-8" colour={paint.greenShade} width={2} />
      <Path d="M66 42q-8 1-8-7 8-1 8 7 0-9 8-8 1 8-8 8z" fill={paint.green} />
      <Stroke d={row(TUBES, 85, 'v1')} colour={paint.yellowShade} width={3.6} />
      <Stroke d={row(TUBES, 96, 'm-1 1 2-1')} colour={paint.yellow} width={5} />
      <Stroke d="M16 66v28M2 80h28M6 70l20 20m0-20L6 90" colour={paint.tyre} width={2} />
      <Circle cx={16} cy={80} r={10} fill="none" stroke={paint.tyre} strokeWidth={3} />
      <Circle cx={16} cy={80} r={3.6} fill={paint.red} />
    </G>
  );
}
