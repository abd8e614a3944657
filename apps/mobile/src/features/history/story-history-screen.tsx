import { compact } from 'es-toolkit';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { ButtonRow } from '../../components/button-row.tsx';
import { Button } from '../../components/button.tsx';
import { Column } from '../../components/column.tsx';
import { formatCount } from '../../components/format-text.ts';
import { Row } from '../../components/row.tsx';
import { Screen } from '../../components/screen.tsx';
import { StoryNotFound } from '../../components/story-not-found.tsx';
import { Text } from '../../components/text.tsx';
import { useRouteStory } from '../../components/use-route-story.ts';
import { RemindersSection } from '../reminders/reminders-section.tsx';
import { CoverThumbnail } from './cover-thumbnail.tsx';
import { HistoryOffBanner } from './history-off-banner.tsx';
import { countReadingsPerWeek } from './reading-statistics.ts';
import { ReadingsSection } from './readings-section.tsx';
import { WeeklyChart } from './weekly-chart.tsx';

export const StoryHistoryScreen = observer(function StoryHistoryScreen(): ReactNode {
  const { services, stores } = useAppContext();
  const router = useRouter();
  const story = useRouteStory();
  if (!story) {
    return <StoryNotFound />;
  }
  const readings = stores.readings.listItems(story.id);
  const readCountText = readings.length === 0 ? 'Not read yet' : `Read ${formatCount(readings.length, 'time')}`;
  return (
    <Screen
      title="History and reminders"
      footer={
        <ButtonRow>
          <Button label="Read" variant="tonal" onPress={() => router.navigate(`/story/${story.id}/read`)} />
          <Button
            label="Add a reminder"
            icon={Plus}
            isFlexible
            onPress={() => router.navigate(`/story/${story.id}/reminder`)}
          />
        </ButtonRow>
      }
    >
      <Row gap="md">
        <CoverThumbnail story={story} />
        <Column isFlexible>
          <Text role="heading" variant="title">
            {story.title}
          </Text>
          <Text variant="callout" color="textSecondary">
            {compact([story.answers.readerName, readCountText]).join(' · ')}
          </Text>
        </Column>
      </Row>
      <HistoryOffBanner />
      {readings.length > 0 && <WeeklyChart weeks={countReadingsPerWeek(readings, services.clock.now())} />}
      <RemindersSection story={story} />
      <ReadingsSection readings={readings} />
    </Screen>
  );
});
