import NetInfo from '@react-native-community/netinfo';
import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Image, Linking } from 'react-native';
import * as catalogue from '../../src/content/catalogue';
import { watchNetwork } from '../../src/services/network';
import { skiaState } from './fakeSkia';
import { control, launch, layOutList, openChapter, tap } from './phone';

const CHAPTER = '4e-fractions';

afterEach(() => {
  jest.restoreAllMocks();
  skiaState.isBroken = false;
});

test('Home asks for a grade, remembers it, and shows Théo drawn by Skia', async () => {
  const { storage } = await launch();
  expect(screen.getByText(/Which grade are you in/)).toBeOnTheScreen();
  expect(screen.getByTestId('skia-picture').props.paths).toBeGreaterThan(20);
  await tap(/^4e,/);
  screen.unmount();
  await launch(storage);
  expect(control('Continue with 4e')).toBeOnTheScreen();
});

test('a still stands in when Skia fails', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  skiaState.isBroken = true;
  await launch();
  expect(screen.queryByTestId('skia-picture')).toBeNull();
  expect(screen.getByTestId('robot-greeting').findByType(Image)).toBeTruthy();
});

test('a lesson’s lines are said whole, formulas in French, and an example unfolds step by step', async () => {
  await launch();
  await openChapter(CHAPTER);
  await layOutList('lesson');
  expect(screen.getByLabelText(/peut s’écrire a sur b/)).toBeOnTheScreen();
  const robots = () => screen.getAllByTestId(/^robot-/).length;
  const before = robots();
  await tap('First step');
  expect(robots()).toBe(before);
  await tap('Show all');
  expect(robots()).toBe(before + 1);
});

test('a failed write says so, and the session goes on in memory', async () => {
  const { storage } = await launch();
  await openChapter(CHAPTER, 'Quizzes');
  storage.rejects = (operation) => operation === 'setItem';
  await tap('Mark completed', 'checkbox');
  expect(screen.getByText('Progress could not be saved')).toBeOnTheScreen();
  expect(control('Marked completed', 'checkbox')).toBeChecked();
});

test('website links need the network, come back with it, and report a browser that does not open', async () => {
  process.env.EXPO_PUBLIC_SITE_URL = 'http://localhost:8080/';
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no browser'));
  const phone = await launch();
  await openChapter(CHAPTER, 'Quizzes');
  phone.setOnline(false);
  expect(control(/Needs internet/)).toBeDisabled();
  phone.setOnline(true);
  await tap('Worksheets');
  expect(openURL).toHaveBeenCalledWith(`http://localhost:8080/site/${CHAPTER}/fiche.html`);
  expect(screen.getByText('Could not open the page')).toBeOnTheScreen();
});

test('NetInfo’s probe is turned off before the app subscribes', () => {
  watchNetwork(() => {});
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});

test('the challenge loses no fast tap, and buzzes only while haptics are on', async () => {
  await launch();
  await tap('Challenge');
  await tap('Sixième');
  for (const digit of '99887') fireEvent.press(control(digit));
  expect(screen.getByTestId('typed')).toHaveTextContent('99887');
  await tap('Confirm');
  expect(notificationAsync.mock.calls).toEqual([['error']]);

  await tap('Back');
  await tap('Leave');
  await tap('Profile');
  await tap(/^Vibration/, 'switch');
  await tap('Back');
  await tap('Challenge');
  await tap('Sixième');
  await tap('7');
  await tap('Confirm');
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('a tool loads MathJax on a phone, and says its typeset steps', async () => {
  await launch();
  await tap('Tools');
  await tap(/^GCD and LCM/);
  await tap(/example/i);
  await tap('Calculate');
  expect(screen.getByTestId('result')).toHaveTextContent(/GCD\d+LCM\d+/);
  expect(screen.getByTestId('steps').findAll(({ props }) => /égale?/.test(props['aria-label']))).not.toEqual([]);
});

test('a screen that throws shows the robot and a way home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await launch();
  jest.spyOn(catalogue.allChapters, 'filter').mockImplementation(() => {
    throw new Error('broken');
  });
  await tap(/^4e,/);
  expect(screen.getByTestId('robot-warning')).toBeOnTheScreen();
  await tap('Go to Home');
  expect(control('Continue with 4e')).toBeOnTheScreen();
});
