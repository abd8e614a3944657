import type { Page } from '@social-story/core/story/page-schema.ts';
import { listSentenceTexts } from '@social-story/core/story/story-content.ts';
import { resolveConflict, type ConflictResolution } from '@social-story/core/sync/conflicts.ts';
import { isEqual } from 'es-toolkit';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Mic from 'lucide-react-native/icons/mic';
import Shapes from 'lucide-react-native/icons/shapes';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/button.tsx';
import { Card } from '../../components/card.tsx';
import { Column } from '../../components/column.tsx';
import { formatCount } from '../../components/format-text.ts';
import { Icon } from '../../components/icon.tsx';
import { Note } from '../../components/note.tsx';
import { PagePicture } from '../../components/page-picture.tsx';
import { Row } from '../../components/row.tsx';
import { Text } from '../../components/text.tsx';
import { RADII } from '../../components/theme.ts';
import { useColors } from '../../components/use-colors.ts';
import { useIsLargeText } from '../../components/use-is-large-text.ts';
import { useUndoToast } from '../../components/use-undo-toast.ts';
import type { Studio } from './create-studio.ts';

const CHOICES: { resolution: ConflictResolution; label: string; message: string }[] = [
  { resolution: 'winner', label: 'Keep the one above', message: 'Other version removed' },
  { resolution: 'copy', label: 'Keep this one', message: 'Page replaced' },
  { resolution: 'both', label: 'Keep both', message: 'Both pages kept' },
];

function describeNarration({ narration }: Page): string {
  return narration
    ? `Different narration, ${formatCount(Math.ceil(narration.durationMs / 1000), 'second')}`
    : 'No narration';
}

interface ConflictCardProps {
  studio: Studio;
  winner: Page;
  copy: Page;
  pageNumber: number;
}

/** A conflict copy, shown below the page that won. */
export const ConflictCard = observer(function ConflictCard({
  studio: { storyEditor, sentenceEditor },
  winner,
  copy,
  pageNumber,
}: ConflictCardProps): ReactNode {
  const colors = useColors();
  const showUndoToast = useUndoToast();
  const Content = useIsLargeText() ? Column : Row;

  function applyChoice(resolution: ConflictResolution, message: string): void {
    sentenceEditor.setFocus(null);
    storyEditor.applyEdit((story) => resolveConflict(story, { winnerId: winner.id, copyId: copy.id }, resolution));
    showUndoToast(storyEditor.storyId, message);
  }

  return (
    <Card style={[styles.card, { borderColor: colors.warningFill }]}>
      <Column gap="xs">
        <Row>
          <Icon source={CircleAlert} color="warning" />
          <Text role="heading" variant="bodyStrong" color="warning">
            Another version of page {pageNumber}
          </Text>
        </Row>
        <Text variant="callout" color="textSecondary">
          This page was changed on two devices. Readers see the one above until you choose.
        </Text>
      </Column>
      <Content gap="lg">
        <PagePicture storyId={storyEditor.storyId} image={copy.image} style={styles.picture} />
        <Text>{listSentenceTexts(copy).join('\n') || 'No words'}</Text>
      </Content>
      {!isEqual(copy.narration, winner.narration) && <Note icon={Mic} text={describeNarration(copy)} />}
      {!isEqual(copy.activity, winner.activity) && (
        <Note icon={Shapes} text={copy.activity ? `Activity: ${copy.activity.prompt}` : 'No activity'} />
      )}
      <Column gap="sm">
        {CHOICES.map(({ resolution, label, message }) => (
          <Button
            key={resolution}
            label={label}
            accessibilityLabel={`${label}, page ${pageNumber}`}
            variant="tonal"
            isCompact
            onPress={() => applyChoice(resolution, message)}
          />
        ))}
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { borderWidth: 2 },
  picture: { width: 72, height: 72, borderRadius: RADII.field },
});
