import { colour } from '@farm/shared/tokens';
import type { ReactNode } from 'react';
import { CircularProgress } from 'react-native-circular-progress';

interface ProgressRingProps {
  percent: number;
  size: number;
  /** Shown in the middle. */
  children: ReactNode;
}

export function ProgressRing({ percent, size, children }: ProgressRingProps): ReactNode {
  return (
    <CircularProgress
      size={size}
      width={size / 16}
      fill={percent}
      rotation={0}
      lineCap="round"
      tintColor={colour.leaf}
      backgroundColor={colour.hairline}
    >
      {() => children}
    </CircularProgress>
  );
}
