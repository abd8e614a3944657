import { randomUUID } from 'node:crypto';
import type { Page } from '@social-story/core/story/page-schema.ts';
import { createNarratedPage } from '@social-story/test/app/create-reading-device.ts';
import { finishStory, renderStoryScreen, type RenderedStoryScreen } from '@social-story/test/app/reader-actions.ts';
import { pressButton } from '@social-story/test/app/user-actions.ts';
import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { LIGHT_COLORS } from '../../components/theme.ts';

const photoPage = createTestPage(['My school.'], { image: { source: 'photo', id: randomUUID(), width: 4, height: 3 } });
const symbolPage = createTestPage(['My tooth.'], { image: { source: 'symbol', symbolIds: ['tooth'], tint: 'sky' } });
const breathPage = createTestPage(['I rest.'], { activity: { type: 'breath', prompt: 'Breathe.', breathCount: 3 } });

beforeEach(() => jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(false));

function renderPages(...pages: Page[]): Promise<RenderedStoryScreen> {
  return renderStoryScreen('read', { story: createTestStory({ pages }) });
}

describe('pages', () => {
  test('shows one page at a time', async () => {
    await renderStoryScreen('read');

    expect(screen.getByText('Mom will come with me.')).toBeVisible();
    expect(screen.queryByText('The dentist counts my teeth.')).not.toBeOnTheScreen();
  });

  test.each([
    [-120, 'Page 3 of 3'],
    [120, 'Page 1 of 3'],
    [-30, 'Page 2 of 3'],
  ])('a swipe of %i points on page 2 shows "%s"', async (translationX, expected) => {
    await renderStoryScreen('read');
    await pressButton('Next page');
    await screen.findByRole('button', { name: 'Next page', disabled: false });

    await act(() => fireGestureHandler(getByGestureTestId('page-swipe'), [{ translationX }]));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('disables "Next page" during a turn without dimming it', async () => {
    await renderStoryScreen('read');
    const button = screen.getByRole('button', { name: 'Next page' });

    jest.useFakeTimers();
    await fireEvent.press(button);
    jest.useRealTimers();

    expect(button).toBeDisabled();
    expect(button).toHaveStyle({ opacity: 1 });
  });

  test("mounts the next page's picture before the turn", async () => {
    const { mediaPaths } = await renderPages(symbolPage, photoPage);

    const sources = screen.container.queryAll(({ props }) => 'source' in props).flatMap(({ props }) => props.source);

    expect(sources).toContainEqual({ uri: `file:///${mediaPaths[0]}` });
  });

  test('keeps its pages when the story is edited elsewhere', async () => {
    const { stores, story } = await renderStoryScreen('read');

    await act(() => stores.stories.editStory(story.id, () => ({ ...story, pages: [] })));

    expect(screen.getByText('Mom will come with me.')).toBeOnTheScreen();
  });

  test('"Read again" starts a second reading', async () => {
    const { stores } = await renderPages(photoPage);
    await finishStory();

    await pressButton('Read again');
    await finishStory();

    expect(stores.readings.listAllItems()).toHaveLength(2);
  });
});

describe('layout', () => {
  test.each([
    [844, 390, 'picture-beside-text'],
    [768, 1024, 'picture-beside-text'],
    [390, 844, 'picture-above-text'],
  ])('a window of %i × %i uses %s', async (width, height, expected) => {
    Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });

    await renderPages(photoPage);

    expect(screen.getByTestId(expected)).toBeOnTheScreen();
  });

  test('offers to show more of a long page until its end is in view', async () => {
    await renderStoryScreen('read');
    const scrollView = screen.getByTestId('reader-scroll-view');
    await fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 400 } } });

    await fireEvent(scrollView, 'contentSizeChange', 320, 1000);
    expect(screen.getByRole('button', { name: 'Show more of this page' })).toBeOnTheScreen();
    await fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 600 } } });
    expect(screen.queryByRole('button', { name: 'Show more of this page' })).not.toBeOnTheScreen();
  });

  test('sets an Arabic sentence from right to left', async () => {
    await renderPages(createTestPage(['Sam يجلس على الكرسي.']));

    expect(screen.getByText('\u200FSam يجلس على الكرسي.')).toHaveStyle({ writingDirection: 'rtl', textAlign: 'right' });
  });
});

describe('audio', () => {
  test('"Listen" plays the clip and "Listening" stops it', async () => {
    const { services, mediaPaths } = await renderPages(createNarratedPage('One.'));

    await pressButton('Listen');
    expect(services.audioPlayer.playingPaths).toEqual(mediaPaths);
    await pressButton('Listening');
    expect(services.audioPlayer.playingPaths).toEqual([]);
  });

  test("says when a clip's file is missing", async () => {
    const { services } = await renderPages(createNarratedPage('One.'));
    services.fileSystem.files.clear();

    await pressButton('Listen');

    expect(await screen.findByText("This recording can't be played right now.")).toBeOnTheScreen();
  });

  test('highlights the word that is being spoken', async () => {
    const { services } = await renderStoryScreen('read', { settings: { isReadAloudEnabled: true } });
    await pressButton('Listen');

    await act(() => services.speech.reportWord(35, 38));

    expect(screen.getByText('Mom')).toHaveStyle({ backgroundColor: LIGHT_COLORS.highlight });
  });

  test("says when the device has no voice for the story's language", async () => {
    await renderStoryScreen('read', {
      story: createTestStory({ language: 'fi' }),
      settings: { isReadAloudEnabled: true },
    });

    await pressButton('Listen');

    expect(await screen.findByText(/may need a voice for this language/)).toBeOnTheScreen();
  });
});

describe('breath activity', () => {
  test('guides the first breath after "Start"', async () => {
    await renderPages(breathPage);
    await pressButton('Next page');

    await pressButton('Start');

    expect(screen.getByText('Breath 1 of 3')).toBeOnTheScreen();
    expect(screen.getByText(/^The circle gets/)).toBeOnTheScreen();
  });

  test('counts in place of the moving circle under "reduce motion"', async () => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
    await renderPages(breathPage);
    await pressButton('Next page');

    await pressButton('Start');

    expect(screen.getByText(/^[1-4]$/)).toBeOnTheScreen();
    expect(screen.queryByText(/^The circle gets/)).not.toBeOnTheScreen();
  });
});

test.each([
  [false, 200],
  [true, 0],
])('with "reduce motion" %s a turn fades for %i ms', async (isMotionReduced, transitionDuration) => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isMotionReduced);

  await renderStoryScreen('read');

  expect(screen.getByTestId('reader-step').props.jestInlineStyle).toContainEqual(
    expect.objectContaining({ transitionDuration }),
  );
});
