import { createContext, use } from 'react';
import type { AppRuntime } from './start-app.ts';

export const AppContext = createContext<AppRuntime | null>(null);

export function useAppContext(): AppRuntime {
  const appContext = use(AppContext);
  if (!appContext) {
    throw new Error('useAppContext must be called below AppContext');
  }
  return appContext;
}
