import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { paint } from './paint';
import { row, Soil, Stroke } from './parts';

const BODIES = [8, 58];

export function Plough(): ReactElement {
  return (
    <G>
      <Path d={row(BODIES, 92, 'm30 0 9-15 7-2 5 6 5 11z')} fill={paint.soilLight} />
      <Soil />
      <Path d="M34 90h76a7 7 0 0 1 6.7 9H10z" fill={paint.soilShade} />
      <Stroke d="M14 20l48 19" colour={paint.greenShade} width={4} />
      <Stroke d={row(BODIES, 40, 'm14 0q18 6 12 34')} colour={paint.greenShade} width={7} />
      <Stroke d="M14 20v30" colour={paint.green} width={6} />
      <Stroke d="M14 39h84" colour={paint.green} width={9} />
      <Circle cx={14} cy={20} r={4.5} fill={paint.yellow} />
      <Stroke d={row([26, 33, 76, 83], 39, 'h.1')} colour={paint.yellow} width={3.2} />
      <Path
        d={row(BODIES, 97, 'c12-8 15-20 13-36 14 3 27-1 40-11 3 9 2 16-3 22-9 5-13 12-14 22z')}
        fill={paint.iron}
      />
      <Path
        d={row(BODIES, 88, 'm11 0c5-8 6-16 5-23 12 1 24-2 35-10 1 6 0 10-3 14-8 5-12 10-14 18z')}
        fill={paint.shine}
      />
      <Stroke d={row(BODIES, 81, 'm21 0q5-11 22-17')} colour={paint.white} width={3} />
      <Path d={row(BODIES, 98, 'm-3 0 13-10 26-1-2 11z')} fill={paint.red} />
    </G>
  );
}
