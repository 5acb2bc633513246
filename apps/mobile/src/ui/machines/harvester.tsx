import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { paint } from './paint';
import { Ground, row, Stroke, Wheel } from './parts';

const STALKS = [104, 110, 116];

export function Harvester(): ReactElement {
  return (
    <G>
      <Ground colour={paint.yellowShade} />
      <Path d="M23 34q12-15 25 0z" fill={paint.yellow} />
      <Path d="M19 33h33v16H22z" fill={paint.greenShade} />
      <Stroke d="M30 50 9 27l-4 3" colour={paint.red} width={4.5} />
      <Path d="M4 60q0-14 14-14h56v36H22L4 72z" fill={paint.green} />
      <Path d="M4 61h70v5H4z" fill={paint.yellow} />
      <Stroke d={row([20, 26, 32, 38], 51, 'v5')} colour={paint.greenShade} width={2.4} />
      <Path d="M51 28h22l4 16-3 13H51z" fill={paint.tyre} />
      <Path d="M54 32h16.5l3 12-2 9H54z" fill={paint.glass} />
      <Rect x={48} y={24} width={30} height={6} rx={3} fill={paint.cream} />
      <Path d="M68 66l14 9v12l-14-5z" fill={paint.iron} />
      <Stroke d={row(STALKS, 97, 'V76')} colour={paint.yellowShade} width={1.6} />
      <Path d={row(STALKS, 82, 'q-6-8 0-18 6 10 0 18z')} fill={paint.yellowShade} />
      <Path d="M77 72h5l5 15 19 8H77z" fill={paint.greenShade} />
      <Stroke d="M74 62l18 10" colour={paint.tyre} width={3} />
      <Stroke
        d="M92 57l13 7.5v15L92 87l-13-7.5v-15zv30M79 64.5l26 15m0-15-26 15"
        colour={paint.red}
        width={2.4}
      />
      <Circle cx={92} cy={72} r={3.2} fill={paint.tyre} />
      <Wheel x={56} y={82} r={16} rim={paint.yellow} />
      <Wheel x={20} y={87} r={11} rim={paint.yellow} />
    </G>
  );
}
