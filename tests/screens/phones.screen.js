// What only a phone would show, with the native events replayed as the libraries' source sends them.
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Image, Platform, ScrollView, StyleSheet } from 'react-native';
import { Words } from '../../src/components/ui/Words';
import { Sketch } from '../../src/screens/tools/drawings/Sketch';
import { choose, launch, layOut, layOutList, openChapter, startQuiz, tap, wait } from './phone';

const CHAPTER = '4e-fractions';
const hosts = (isWanted) => screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && isWanted(node));
const heard = () => AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([message]) => message);

beforeEach(() => jest.clearAllMocks());

test('every formula is drawn at one scale, once its size is cut to whole points', async () => {
  await launch();
  await openChapter(CHAPTER);
  await layOutList('lesson');
  const scales = hosts(({ type }) => /^RNSVGSvgView/.test(type)).map(({ props }) => {
    const { width, height } = StyleSheet.flatten(props.style);
    return Math.min(width / props.vbWidth, height / props.vbHeight).toFixed(6);
  });
  expect(scales.length).toBeGreaterThan(50);
  // Prose and tables.
  expect(new Set(scales).size).toBeLessThanOrEqual(2);
});

test('the screen ends at the keyboard, and gets all its height back', async () => {
  await launch();
  await tap('Search');
  const page = () => hosts(({ props }) => props.role === 'main').at(-1);
  const keyboard = (what, screenY, height) =>
    act(async () =>
      DeviceEventEmitter.emit(`keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${what}`, {
        endCoordinates: { screenY, height },
      }),
    );
  await layOut(page(), { y: 0, height: 800 });
  await keyboard('Show', 500, 252);
  expect(page()).toHaveStyle({ paddingBottom: 300 });
  // Android gives the height between its system bars.
  await keyboard('Hide', 728, 0);
  expect(page()).toHaveStyle({ paddingBottom: 0 });
});

test('a favourite exercise is scrolled to once it is mounted, not from within its layout', async () => {
  await launch();
  await openChapter(CHAPTER, 'Exercises');
  await tap('Favourite: Exercise 1', 'checkbox');
  for (const name of ['Back', 'Back', 'Favourites']) await tap(name);
  await layOutList('favourites');
  await tap(/^Exercise 1/);
  await layOut(screen.getAllByTestId(/\.exercise\./)[0], { y: 912 });
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalledWith({ y: 900, animated: false });
  await wait();
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 900, animated: false });
});

test('a screen reader gets a name for each choice, and hears the verdict once, when it comes', async () => {
  await launch();
  const [question] = await startQuiz(CHAPTER, 'practice');
  for (const { props } of screen.getAllByRole('radio')) expect(props.accessibilityLabel).toMatch(/\w/);
  expect(heard()).toEqual([]);
  await choose(question);
  expect(heard()).toEqual(['Right answer!']);
});

test('a screen reader hears a toast and a field’s error', async () => {
  const { storage } = await launch();
  storage.rejects = (operation) => operation === 'setItem';
  await tap(/^4e,/);
  expect(heard()).toContain('Progress could not be saved');
  for (const name of ['Dismiss the message', 'Back', 'Tools', /^Fractions/]) await tap(name);
  jest.clearAllMocks();
  fireEvent.changeText(hosts(({ type }) => type === 'TextInput')[0], '3/0');
  await wait(3000);
  expect(heard()).toEqual([expect.stringMatching(/zero|0/)]);
});

test('text that is hidden or live says so in the props that Android reads', () => {
  render(<Words aria-hidden aria-live="polite" />);
  expect(screen.toJSON().props).toMatchObject({ importantForAccessibility: 'no', accessibilityLiveRegion: 'polite' });
});

test('Théo’s still stays under his canvas until that has had time to paint', async () => {
  await launch();
  fireEvent.press(screen.getByRole('button', { name: 'Challenge' }));
  const robot = () => screen.getByTestId('robot-greeting');
  do await wait(10);
  while (!within(robot()).queryByTestId('skia-picture'));
  await wait(50);
  expect(robot().findAllByType(Image)).toHaveLength(1);
  await wait(200);
  expect(robot().findAllByType(Image)).toHaveLength(0);
});

test('a sketch takes its height from a width that is already capped', () => {
  render(<Sketch height={150} />);
  const [shaped] = hosts(({ props }) => StyleSheet.flatten(props.style)?.aspectRatio);
  expect(StyleSheet.flatten(shaped.props.style).maxWidth).toBeUndefined();
});
