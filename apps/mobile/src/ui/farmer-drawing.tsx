import { tileTint } from '@farm/shared/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

const PAINT = {
  skin: '#B9784A',
  shade: '#9C5F36',
  hair: '#26201C',
  turban: '#F08A24',
  fold: '#C9660F',
  shirt: '#FFFFFF',
  scarf: '#1F8F4A',
  grain: '#E3A60B',
};

/** A farmer with an ear of wheat, in the manner of the machines. */
export function FarmerDrawing({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Circle cx={48} cy={48} r={44} fill={tileTint.peach.disc} />
        <Path d="M20 82c2-12 12-18 28-18s26 6 28 18a44 44 0 0 1-56 0z" fill={PAINT.shirt} />
        <Path d="M41 55h14v10l-7 8-7-8z" fill={PAINT.shade} />
        <Path d="M40 64l2 27.5-11-3 1-22z" fill={PAINT.scarf} />
        <Ellipse cx={48} cy={44} rx={14} ry={16} fill={PAINT.skin} />
        <Path
          d="M31 42c-5-14 3-27 17-27s22 13 17 27c-6-2-13-6-17-9-4 3-11 7-17 9z"
          fill={PAINT.turban}
        />
        <Path
          d="M48 33l14-11M48 33L33 24M45 25l10-8"
          stroke={PAINT.fold}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Circle cx={42.5} cy={44} r={1.6} fill={PAINT.hair} />
        <Circle cx={53.5} cy={44} r={1.6} fill={PAINT.hair} />
        <Path d="M48 50c-3-2-5 2-10 0 2 5 7 5 10 3 3 2 8 2 10-3-5 2-7-2-10 0z" fill={PAINT.hair} />
        <Rect x={77} y={42} width={2} height={36} rx={1} fill={PAINT.grain} />
        <Ellipse cx={78} cy={38} rx={2.5} ry={5} fill={PAINT.grain} />
        {[48, 56, 64].map((y) => (
          <Path key={y} d={`M78 ${y + 2}q-8-1-7-9 7 1 7 7 0-6 7-7 1 8-7 9z`} fill={PAINT.grain} />
        ))}
      </Svg>
    </View>
  );
}
