import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { paint } from './paint';
import { row, Soil, Stroke } from './parts';

const FRONT_TINES = [13, 35, 57, 79, 101];
const BACK_TINES = [26, 48, 70, 92];

export function Cultivator(): ReactElement {
  return (
    <G>
      <Soil />
      <Stroke d={row(BACK_TINES, 42, 'v22q5 14-2 23')} colour={paint.steel} width={3} />
      <Stroke d="M16 41h96" colour={paint.blueShade} width={5} />
      <Stroke d="M16 41 7 52m105-11-7 11M60 18l14 23" colour={paint.blueShade} width={4} />
      <Stroke d="M42 52l18-34 6 34" colour={paint.blue} width={4.5} />
      <Circle cx={60} cy={18} r={4.5} fill={paint.yellow} />
      <Stroke d={row(FRONT_TINES, 54, 'v14q9 10 1 21')} colour={paint.tyre} width={4} />
      <Stroke
        d={row(FRONT_TINES, 58, 'm-4 1 8-1.5m-8 5.5 8-1.5m-8 5.5 8-1.5')}
        colour={paint.red}
        width={2.8}
      />
      <Stroke d="M7 52h98" colour={paint.blue} width={7} />
      <Stroke d={row(FRONT_TINES, 52, 'h.1')} colour={paint.white} width={2.6} />
      <Path d={row(FRONT_TINES, 90, 'm-7 0h16l-8 11z')} fill={paint.soilShade} />
      <Path d={row(FRONT_TINES, 83, 'm1-1 6 4-8 12-3-13z')} fill={paint.shine} />
    </G>
  );
}
