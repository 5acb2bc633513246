import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { paint } from './paint';

interface StrokeProps {
  d: string;
  colour: string;
  width: number;
}

/** A bar, pipe or stalk with round ends. */
export function Stroke({ d, colour, width }: StrokeProps): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={colour}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface WheelProps {
  x: number;
  y: number;
  r: number;
  rim: string;
}

export function Wheel({ x, y, r, rim }: WheelProps): ReactElement {
  const tread = r - 1.5;
  const lug = (Math.PI * tread) / Math.round(r * 0.8);
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle
        r={tread}
        fill={paint.tyre}
        stroke={paint.tyre}
        strokeWidth={3}
        strokeDasharray={[lug * 1.2, lug * 0.8]}
      />
      <Circle r={r * 0.56} fill={rim} />
      <Circle r={r * 0.2} fill={paint.iron} />
    </G>
  );
}

/** One path that holds `shape`, which must use relative commands, once for each x. */
export function row(xs: readonly number[], y: number, shape: string): string {
  return xs.map((x) => `M${x} ${y}${shape}`).join('');
}

export function Ground({ colour }: { colour: string }): ReactElement {
  return <Stroke d="M8 99H112" colour={colour} width={6} />;
}

/** The strip of earth that an implement works in. */
export function Soil(): ReactElement {
  return <Path d="M10 90h100a7 7 0 0 1 0 14H10a7 7 0 0 1 0-14z" fill={paint.soil} />;
}
