import {
  createNarratedPage,
  createReadingDevice,
  type ReadingDevice,
  type ReadingDeviceOptions,
} from '@social-story/test/app/create-reading-device.ts';
import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { loadDependencies, type Dependencies } from '../../use-cases/dependencies.ts';
import { ReaderSession } from './reader-session.ts';

const narratedStory = createTestStory({ pages: ['One.', 'Two.', 'Three.'].map(createNarratedPage) });
const autoPlayOptions = { story: narratedStory, settings: { isAutoPlayEnabled: true } };
const activityStory = createTestStory({
  pages: [
    createTestPage(['One.'], { activity: { type: 'question', prompt: 'Who helps?' } }),
    createTestPage(['Two.'], { activity: { type: 'breath', prompt: 'Breathe.', breathCount: 1 } }),
  ],
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startSession(
  options?: ReadingDeviceOptions,
): Promise<Dependencies & ReadingDevice & { session: ReaderSession }> {
  const device = await createReadingDevice(options);
  const dependencies = await loadDependencies(device.services);
  dependencies.stores.deviceStatus.subscribe(device.services);
  const session = new ReaderSession(dependencies, device.story);
  session.activate();
  return { ...dependencies, ...device, session };
}

function turnForward(session: ReaderSession, turnCount: number): void {
  for (let turnIndex = 0; turnIndex < turnCount; turnIndex += 1) {
    session.showNextStep();
    jest.advanceTimersByTime(200);
  }
}

describe('turning', () => {
  test.each([
    [199, 1],
    [200, 2],
  ])('a second tap after %i ms ends on step %i', async (delayMs, expected) => {
    const { session } = await startSession();

    session.showNextStep();
    jest.advanceTimersByTime(delayMs);
    session.showNextStep();

    expect(session.stepIndex).toBe(expected);
  });

  test('stays on the first page when turned back', async () => {
    const { session } = await startSession();

    session.showPreviousStep();

    expect(session.stepIndex).toBe(0);
  });
});

describe('history', () => {
  test.each([
    [2, 0],
    [3, 1],
    [6, 1],
  ])('%i turns through 3 pages log %i readings', async (turnCount, expected) => {
    const { session, stores } = await startSession();

    turnForward(session, turnCount);

    expect(stores.readings.listAllItems()).toHaveLength(expected);
  });

  test('logs nothing while the history is switched off', async () => {
    const { session, stores } = await startSession({ settings: { isHistoryEnabled: false } });

    turnForward(session, 3);

    expect(stores.readings.listAllItems()).toEqual([]);
  });

  test.each([
    [8000, 2],
    [3000, 1],
  ])('a question and %i ms of one breath log %i activities done', async (breathDurationMs, activitiesDone) => {
    const { session, stores } = await startSession({ story: activityStory });
    turnForward(session, 3);
    session.currentStep?.breathGuide?.start();
    jest.advanceTimersByTime(breathDurationMs);

    session.showNextStep();

    expect(stores.readings.listAllItems()).toMatchObject([{ pagesViewed: 2, activitiesDone }]);
  });
});

describe('playback', () => {
  test('is silent by default', async () => {
    const { services } = await startSession({ story: narratedStory });

    expect(services.audioPlayer.playedPaths).toEqual([]);
  });

  test("plays only the current page's clip after turns made before earlier clips have settled", async () => {
    const { session, services, mediaPaths } = await startSession(autoPlayOptions);

    turnForward(session, 2);
    await jest.runAllTimersAsync();

    expect(services.audioPlayer.playingPaths).toEqual([mediaPaths[2]]);
    expect(session.playback.isPlaying).toBe(true);
  });

  test('stops when the story is finished', async () => {
    const { session, services } = await startSession(autoPlayOptions);

    turnForward(session, 3);

    expect(services.audioPlayer.playingPaths).toEqual([]);
  });

  test('stops in the background and does not resume', async () => {
    const { session, services } = await startSession(autoPlayOptions);

    services.appLifecycle.setForeground(false);
    services.appLifecycle.setForeground(true);

    expect(session.playback.isPlaying).toBe(false);
  });

  test('is idle once the clip ends', async () => {
    const { session, services } = await startSession(autoPlayOptions);

    services.audioPlayer.finish();
    await jest.runAllTimersAsync();

    expect(session.playback.isPlaying).toBe(false);
  });
});

describe('read aloud', () => {
  test('is off by default', async () => {
    const { services } = await startSession({ settings: { isAutoPlayEnabled: true } });

    expect(services.speech.utterances).toEqual([]);
  });

  test("speaks a page without a recording in the story's language, at the chosen rate", async () => {
    const story = createTestStory({ language: 'es', pages: [createTestPage(['Hola.', 'Adiós.'])] });
    const { session, services } = await startSession({
      story,
      settings: { isReadAloudEnabled: true, speechRate: 0.6 },
    });
    services.speech.voicesByLanguage.es = [{ id: 'es-voice', name: 'Spanish voice' }];

    session.playAudio();

    expect(services.speech.utterances).toMatchObject([{ text: 'Hola.\nAdiós.', language: 'es', rate: 0.6 }]);
  });

  test('does not speak a page that has a recording', async () => {
    const { session, services } = await startSession({ story: narratedStory, settings: { isReadAloudEnabled: true } });

    session.playAudio();

    expect(services.speech.utterances).toEqual([]);
  });

  test('stops on a page turn', async () => {
    const { session, services } = await startSession({ settings: { isReadAloudEnabled: true } });
    session.playAudio();

    session.showNextStep();

    expect(services.speech.speakingText).toBeNull();
  });
});

test('pauses a breath guide in the background', async () => {
  const { session, services } = await startSession({ story: activityStory });
  turnForward(session, 3);
  session.currentStep?.breathGuide?.start();

  services.appLifecycle.setForeground(false);

  expect(session.currentStep?.breathGuide?.status).toBe('paused');
});
