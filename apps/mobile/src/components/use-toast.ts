import { createContext, use } from 'react';
import type { BannerProps } from './banner.tsx';

export type Toast = Pick<BannerProps, 'message' | 'tone' | 'action'>;

/** Shows `toast` in place of the current one. Returns the function that hides it early. */
type ShowToast = (toast: Toast) => () => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) {
    throw new Error('useToast must be called below ToastProvider');
  }
  return showToast;
}
