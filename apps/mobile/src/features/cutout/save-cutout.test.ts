import type { SkImage } from '@shopify/react-native-skia';
import { STORY_LIMITS } from '@social-story/core/story/limits.ts';
import { createTestDevice } from '@social-story/test/app/create-test-device.ts';
import { loadPagePicture } from '@social-story/test/app/picture-actions.ts';
import {
  BLUE,
  createNoiseImage,
  createSolidImage,
  matchColor,
  readColor,
  RED,
} from '@social-story/test/app/test-images.ts';
import type { FakeServices } from '@social-story/test/fakes/create-fake-services.ts';
import { createTestPage, createTestStory } from '@social-story/test/fakes/create-test-story.ts';
import { loadDependencies } from '../../use-cases/dependencies.ts';
import { CompositionEditor } from './composition-editor.ts';
import { renderCutout } from './draw-cutout.ts';
import { saveCutout } from './save-cutout.ts';
import { TraceEditor } from './trace-editor.ts';

// A red photo of 400×400 on blue. The cutout's bounds span 0.1 to 0.9 of the picture.
const DIAMOND = '200,100 300,200 200,300 100,200 200,100';
const page = createTestPage(['This is my teddy.']);
const story = createTestStory({ pages: [page] });

let services: FakeServices;
let trace: TraceEditor;
let composition: CompositionEditor;

beforeEach(async () => {
  services = await createTestDevice({ stories: [story] });
  trace = new TraceEditor(createSolidImage(RED, 400, 400));
  trace.setFeather(0);
  composition = new CompositionEditor();
  composition.setBackground({ kind: 'image', imageId: 'background', image: createSolidImage(BLUE, 300, 100) });
});

/** `points` is a list of "x,y" pairs, separated by spaces. */
function traceStroke(points: string): void {
  for (const point of points.split(' ')) {
    const [x, y] = point.split(',');
    trace.extendStroke({ x: Number(x), y: Number(y) });
  }
  trace.finishStroke();
}

async function savePicture(): Promise<SkImage> {
  const dependencies = await loadDependencies(services);
  const cutout = { image: renderCutout(trace), fileId: null };
  await saveCutout(dependencies, { storyId: story.id, pageId: page.id }, cutout, composition);
  await dependencies.stores.storage.close();
  return loadPagePicture(dependencies, dependencies.stores.stories.findStory(story.id));
}

test.each([
  ['inside the path is the photo', 0.5, 0.5, RED],
  ['outside the path is the background', 0.2, 0.2, BLUE],
  ['just inside a sharp edge is the photo', 0.315, 0.315, RED],
  ['just outside a sharp edge is the background', 0.285, 0.285, BLUE],
  ['an oblong background covers the corner', 0.01, 0.99, BLUE],
])('%s', async (_behavior, x, y, expected) => {
  traceStroke(DIAMOND);

  expect(readColor(await savePicture(), x, y)).toEqual(matchColor(expected));
});

test('a feathered edge blends the photo into the background', async () => {
  traceStroke(DIAMOND);
  trace.setFeather(1);

  const picture = await savePicture();

  // The blur's margin shrinks the diamond, whose edge is now at 0.346. One sigma is 0.022 along each axis.
  expect(readColor(picture, 0.324, 0.324)[0]).toBeCloseTo(40, -1.5);
  expect(readColor(picture, 0.346, 0.346)[0]).toBeCloseTo(128, -1.5);
  expect(readColor(picture, 0.368, 0.368)[0]).toBeCloseTo(215, -1.5);
});

test.each([
  ['a path that crosses itself', ['100,100 300,300 300,100 100,300 100,100']],
  ['a path that leaves the photo', ['-90,-90 900,-90 900,900 -90,900']],
  ['a loop retraced in the opposite direction', [DIAMOND, '200,100 100,200 200,300 300,200 200,100']],
  ['two sides that are both traced downward', ['100,100 100,300', '300,100 300,300']],
  ['two separate loops', ['0,150 150,150 150,250 0,250 0,150', '250,150 400,150 400,250 250,250 250,150']],
])('both halves of the object are kept for %s', async (_shape, strokes) => {
  strokes.forEach(traceStroke);

  const picture = await savePicture();

  expect(readColor(picture, 0.25, 0.5)).toEqual(matchColor(RED));
  expect(readColor(picture, 0.75, 0.5)).toEqual(matchColor(RED));
});

test('a stroke joins the outline at its nearer end', async () => {
  traceStroke('100,100 100,300');
  traceStroke('300,100 300,300');

  expect(readColor(await savePicture(), 0.5, 0.2)).toEqual(matchColor(RED));
});

test.each([
  ['a tap', '200,200'],
  ['a straight line', '50,50 200,201 350,350'],
  ['a loop beside the photo', '500,100 600,100 600,300 500,300'],
])('%s encloses nothing', (_shape, points) => {
  traceStroke(points);

  expect(trace.contours).toEqual([]);
});

test('a tap does not change an open outline', () => {
  traceStroke('100,100 300,100 300,300');
  const { contours } = trace;

  traceStroke('20,380 21,381');

  expect(trace.contours).toEqual(contours);
});

test('the cutout cannot be moved out of sight', async () => {
  traceStroke(DIAMOND);

  composition.moveCenter({ x: 5, y: 0 });

  expect(readColor(await savePicture(), 0.9, 0.5)).toEqual(matchColor(RED));
});

test('both files stay within imageBytes for a photo of pure noise', async () => {
  const noise = createNoiseImage(1024);
  trace = new TraceEditor(noise);
  trace.selectWholePhoto();
  composition.setBackground({ kind: 'image', imageId: 'noise', image: noise });

  await savePicture();

  const fileSizes = [...services.fileSystem.files.values()].map(({ length }) => length);
  expect(fileSizes).toHaveLength(2);
  expect(Math.max(...fileSizes)).toBeLessThanOrEqual(STORY_LIMITS.imageBytes);
});
