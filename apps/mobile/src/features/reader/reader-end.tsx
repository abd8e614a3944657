import type { ReactNode } from 'react';
import { Button } from '../../components/button.tsx';
import { Column } from '../../components/column.tsx';
import { ReaderNotice } from './reader-notice.tsx';

interface ReaderEndProps {
  isTurning: boolean;
  onRestart: () => void;
  onExit: () => void;
}

/** The buttons appear only after the turn, so that a repeated tap on Finish cannot land on one. */
export function ReaderEnd({ isTurning, onRestart, onExit }: ReaderEndProps): ReactNode {
  return (
    <ReaderNotice symbolId="green-book" title="The end" message="The story is finished.">
      <Column gap="sm" aria-hidden={isTurning} style={isTurning && { opacity: 0, pointerEvents: 'none' }}>
        <Button label="Read again" onPress={onRestart} />
        <Button label="Close" variant="plain" onPress={onExit} />
      </Column>
    </ReaderNotice>
  );
}
