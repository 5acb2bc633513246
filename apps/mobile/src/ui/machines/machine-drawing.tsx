import type { MachineType } from '@farm/shared';
import { tileTint } from '@farm/shared/tokens';
import { memo, type ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { Cultivator } from './cultivator';
import { Harvester } from './harvester';
import { Jcb } from './jcb';
import { Plough } from './plough';
import { Rotavator } from './rotavator';
import { Seeder } from './seeder';
import { Sprayer } from './sprayer';
import { Tractor } from './tractor';
import { Trolley } from './trolley';

type Tint = (typeof tileTint)[keyof typeof tileTint];

/** Each is drawn in a square of 120, on the tint that sets off its main colour. */
const DRAWINGS: Record<MachineType, { Drawing: () => ReactElement; tint: Tint }> = {
  tractor: { Drawing: Tractor, tint: tileTint.mint },
  rotavator: { Drawing: Rotavator, tint: tileTint.teal },
  cultivator: { Drawing: Cultivator, tint: tileTint.peach },
  plough: { Drawing: Plough, tint: tileTint.peach },
  seeder: { Drawing: Seeder, tint: tileTint.mint },
  sprayer: { Drawing: Sprayer, tint: tileTint.teal },
  trolley: { Drawing: Trolley, tint: tileTint.teal },
  jcb: { Drawing: Jcb, tint: tileTint.mint },
  harvester: { Drawing: Harvester, tint: tileTint.peach },
};

export function tintOf(machineType: MachineType): Tint {
  return DRAWINGS[machineType].tint;
}

interface MachineDrawingProps {
  machineType: MachineType;
  size: number;
  disc?: boolean;
}

/** Hidden from screen readers, because the machine's name is always beside it. */
export const MachineDrawing = memo(function MachineDrawing({
  machineType,
  size,
  disc = true,
}: MachineDrawingProps): ReactElement {
  const { Drawing, tint } = DRAWINGS[machineType];
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120" aria-hidden>
      {disc && <Circle cx={60} cy={60} r={54} fill={tint.disc} />}
      <Drawing />
    </Svg>
  );
});
