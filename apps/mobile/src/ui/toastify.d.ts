import type { ComponentType, ReactNode } from 'react';

export const Toast: {
  show(options: { type: string; text1: string; visibilityTime: number }): void;
};

declare const ToastManager: ComponentType<{
  config: Record<string, (toast: { text1: string }) => ReactNode>;
  useModal: boolean;
  showProgressBar: boolean;
  topOffset: number;
}>;
export default ToastManager;
