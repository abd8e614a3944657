import type { ReactNode } from 'react';
import { Column } from './column.tsx';
import { Row } from './row.tsx';
import { useIsLargeText } from './use-is-large-text.ts';

/** Buttons side by side, or stacked at full width when the system's text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return useIsLargeText() ? <Column gap="sm">{children}</Column> : <Row isWrapping>{children}</Row>;
}
