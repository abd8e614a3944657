import Mic from 'lucide-react-native/icons/mic';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/row.tsx';
import { SPACING } from '../../components/theme.ts';
import { useToast } from '../../components/use-toast.ts';
import { useUndoToast } from '../../components/use-undo-toast.ts';
import { CaptionedButton } from './captioned-button.tsx';
import type { PageRecorder } from './page-recorder.ts';

const RECORD_BUTTON_SIZE = 76;

interface RecorderControlsProps {
  storyId: string;
  recorder: PageRecorder;
  canRecord: boolean;
}

export const RecorderControls = observer(function RecorderControls({
  storyId,
  recorder,
  canRecord,
}: RecorderControlsProps): ReactNode {
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const { isRecording, narration, playback } = recorder;

  function startRecording(): void {
    // A toast, because the save can fail after the user has moved to the next page.
    recorder
      .recordClip()
      .catch(() => showToast({ tone: 'warning', message: "That recording couldn't be saved. Please try again." }));
  }

  function deleteClip(): void {
    recorder.deleteClip();
    showUndoToast(storyId, 'Recording deleted');
  }

  const stopButton = { icon: Square, onPress: () => void recorder.stop() };
  const recordButton = isRecording
    ? { ...stopButton, label: 'Stop' }
    : { label: 'Record', icon: Mic, onPress: startRecording };
  const replayButton = playback.isPlaying
    ? { ...stopButton, label: 'Stop replay' }
    : { label: 'Replay', icon: Play, onPress: () => void recorder.replayClip() };
  return (
    <Row style={styles.row}>
      <CaptionedButton label="Delete" icon={Trash} isDisabled={!narration || isRecording} onPress={deleteClip} />
      {canRecord && <CaptionedButton {...recordButton} variant="primary" size={RECORD_BUTTON_SIZE} />}
      <CaptionedButton {...replayButton} isDisabled={!narration && !isRecording} />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { width: '100%', maxWidth: 320, alignSelf: 'center', alignItems: 'stretch', marginBottom: SPACING.md },
});
