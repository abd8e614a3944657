import { BreathGuide } from './breath-guide.ts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function runGuide(breathCount: number, durationMs: number): BreathGuide {
  const guide = new BreathGuide(breathCount);
  guide.start();
  jest.advanceTimersByTime(durationMs);
  return guide;
}

test.each([
  [23_999, 'running'],
  [24_000, 'completed'],
])('after %i ms a guide of 3 breaths is %s', (durationMs, expected) => {
  expect(runGuide(3, durationMs).status).toBe(expected);
});

test('continues from where it was paused', () => {
  const guide = runGuide(3, 9000);

  guide.pause();
  jest.advanceTimersByTime(60_000);
  guide.start();

  expect(guide.state).toMatchObject({ breathNumber: 2, phase: 'inhale', phaseSecond: 2 });
});

test('starts again at the first breath after completing', () => {
  const guide = runGuide(3, 30_000);

  guide.start();

  expect(guide.state).toMatchObject({ breathNumber: 1, phaseSecond: 1 });
});

test('a second start does not double the pace', () => {
  const guide = runGuide(3, 0);

  guide.start();
  jest.advanceTimersByTime(1000);

  expect(guide.state?.phaseSecond).toBe(2);
});
