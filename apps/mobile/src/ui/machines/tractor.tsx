import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { paint } from './paint';
import { Ground, Stroke, Wheel } from './parts';

export function Tractor(): ReactElement {
  return (
    <G>
      <Ground colour={paint.soilLight} />
      <Stroke d="M91 54V32q0-4 4-6" colour={paint.iron} width={3} />
      <Rect x={88} y={37} width={6} height={12} rx={2} fill={paint.tyre} />
      <Path d="M44 66h60v13H78l-4 4H44z" fill={paint.iron} />
      <Stroke d="M66 56l-6-11m-5 3 10-6" colour={paint.tyre} width={2.6} />
      <Stroke d="M41 53l13 2 3 14" colour={paint.blueShade} width={7} />
      <Path d="M33 54V41q0-7 7-7t7 7v13z" fill={paint.water} />
      <Stroke d="M48 45l9 0" colour={paint.skin} width={3.6} />
      <Stroke d="M42 39l6 6" colour={paint.blue} width={5} />
      <Circle cx={41.5} cy={28} r={5.6} fill={paint.skin} />
      <Path d="M34.5 29q-3-11 6.5-11 8 0 7.5 7.5-8-1-14 3.5z" fill={paint.orange} />
      <Stroke d="M30 42l1 10" colour={paint.tyre} width={4.5} />
      <Path d="M62 55q0-4 4-4l37 2q9 1 9 9v11H90l-4-5H62z" fill={paint.red} />
      <Stroke d="M68 58.5l30 1" colour={paint.cream} width={2.6} />
      <Path d="M105 63h7v10h-7z" fill={paint.tyre} />
      <Circle cx={107.5} cy={59} r={2.6} fill={paint.yellow} />
      <Stroke d="M68 73h12" colour={paint.steel} width={2.4} />
      <Path d="M6 68q5-19 27-19t27 24h-6q-5-18-21-18T12 68z" fill={paint.red} />
      <Wheel x={32} y={77} r={21} rim={paint.cream} />
      <Circle cx={32} cy={77} r={7} fill={paint.red} />
      <Circle cx={32} cy={77} r={2.6} fill={paint.cream} />
      <Wheel x={95} y={85} r={13} rim={paint.cream} />
    </G>
  );
}
