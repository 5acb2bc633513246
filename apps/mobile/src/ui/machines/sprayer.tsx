import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { paint } from './paint';
import { Ground, row, Stroke } from './parts';

const NOZZLES = [15, 37, 60, 83, 105];

export function Sprayer(): ReactElement {
  return (
    <G>
      <Ground colour={paint.soil} />
      <Rect x={52} y={15} width={16} height={8} rx={2.5} fill={paint.tyre} />
      <Rect x={35} y={20} width={50} height={36} rx={11} fill={paint.yellow} />
      <Path d="M35 45h50q0 11-11 11H46q-11 0-11-11z" fill={paint.yellowShade} />
      <Path d="M60 25q9 11 9 16a9 9 0 0 1-18 0q0-5 9-16z" fill={paint.blue} />
      <Stroke d="M55.5 41q0 4 4 5" colour={paint.white} width={2} />
      <Path d={row(NOZZLES, 61, 'l11 22q-11 5-22 0z')} fill={paint.mist} />
      <Stroke
        d={row(NOZZLES, 66, 'v5m0 4v2m-4-5-1.5 4m9.5-4 1.5 4')}
        colour={paint.water}
        width={1.8}
      />
      <Stroke
        d="M6 56l27-17v17m81 0L87 39v17M19 48l14 8m68-8-14 8"
        colour={paint.red}
        width={2.4}
      />
      <Stroke d="M5 56h110" colour={paint.red} width={4.5} />
      <Path d={row(NOZZLES, 58, 'm-3 0h6l-1.5 5h-3z')} fill={paint.tyre} />
      <Path
        d={row(NOZZLES, 97, 'q-11-1-10-11 9 0 10 11 1-11 10-11 1 10-10 11z')}
        fill={paint.green}
      />
      <Path d={row(NOZZLES, 97, 'q-6-9 0-16 6 7 0 16z')} fill={paint.sprout} />
    </G>
  );
}
