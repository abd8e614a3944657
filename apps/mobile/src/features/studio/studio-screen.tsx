import { createBlankPage, insertPages } from '@social-story/core/story/edit-pages.ts';
import { Stack, useFocusEffect, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useAppContext } from '../../app-context.ts';
import { Button } from '../../components/button.tsx';
import { Screen } from '../../components/screen.tsx';
import { StoryNotFound } from '../../components/story-not-found.tsx';
import { useIsLargeText } from '../../components/use-is-large-text.ts';
import { useIsShortWindow } from '../../components/use-is-short-window.ts';
import { useToast } from '../../components/use-toast.ts';
import { createStudio } from './create-studio.ts';
import { PageList } from './page-list.tsx';
import { StoryBalance } from './story-balance.tsx';
import { StoryMenuSheet } from './story-menu-sheet.tsx';
import { StudioBanners } from './studio-banners.tsx';
import { StudioFooter } from './studio-footer.tsx';
import { StudioHeaderActions } from './studio-header-actions.tsx';

/** Keeps the sentence's tag and the start of its tip above the keyboard. */
const CARET_MARGIN = 120;

export const StudioScreen = observer(function StudioScreen(): ReactNode {
  const { services, stores } = useAppContext();
  const { storyId } = useLocalSearchParams<{ storyId: string }>();
  const showToast = useToast();
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const studio = useMemo(
    () => createStudio({ services, stores, showMessage: (message) => showToast({ message }) }, storyId),
    [services, stores, showToast, storyId],
  );
  const { storyEditor, sentenceEditor } = studio;
  const { story } = storyEditor;
  const title = story?.title;
  // New options would re-render the navigator on each keystroke.
  const headerOptions = useMemo(
    () => ({
      title,
      headerTitleAlign: 'left' as const,
      headerRight: () => <StudioHeaderActions storyEditor={storyEditor} onOpenMenu={() => setIsMenuOpen(true)} />,
    }),
    [storyEditor, title],
  );

  useEffect(() => storyEditor.undoHistory.clear(), [storyEditor]);
  useFocusEffect(useCallback(() => () => sentenceEditor.setFocus(null), [sentenceEditor]));

  function addLastPage(): void {
    sentenceEditor.setFocus(null);
    storyEditor.applyEdit((current) => insertPages(current, current.pages.length, [createBlankPage(services)]));
  }

  if (!story) {
    return <StoryNotFound />;
  }
  // A fixed meter would leave no room for large text, or for a sentence above the keyboard in a short window.
  const isMeterScrolling = isLargeText || (isShortWindow && sentenceEditor.focusedSentence !== undefined);
  const meter = <StoryBalance story={story} />;
  return (
    <Screen
      gap="md"
      caretMargin={CARET_MARGIN}
      fixedHeader={isMeterScrolling ? undefined : meter}
      footer={<StudioFooter sentenceEditor={sentenceEditor} story={story} />}
    >
      <Stack.Screen options={headerOptions} />
      {isMeterScrolling && meter}
      <StudioBanners studio={studio} story={story} />
      <PageList studio={studio} story={story} />
      {!storyEditor.isReadOnly && <Button label="Add a page" icon={Plus} variant="plain" onPress={addLastPage} />}
      {isMenuOpen && <StoryMenuSheet studio={studio} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
});
