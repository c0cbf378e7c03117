import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../App';
import { createMemoryStorage } from '../support/memoryStorage';

export const contentOf = (chapterId) => require(`../../src/content/generated/${chapterId}.json`);

export const questionsOf = (chapterId, kind) =>
  contentOf(chapterId).questions.filter(({ quizId }) => quizId.endsWith(kind));

export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

// The top bar's Back and a results screen's Back share a name: the later one is the footer's.
export const control = (name, role = 'button') => screen.getAllByRole(role, { name }).at(-1);

export async function tap(name, role) {
  fireEvent.press(control(name, role));
  await wait(500);
}

export async function choose(question, isRight = true) {
  fireEvent.press(screen.getByTestId(`choice-${(question.correctIndex + Number(!isRight)) % 4}`));
  await wait();
}

/** Starts the app with the spec's stand-ins: storage in memory, and a network flag to flip. */
export async function launch(storage = createMemoryStorage()) {
  jest.useFakeTimers({ now: Date.now() });
  const appStateListeners = new Set();
  AppState.addEventListener = (_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  const tellAppState = (state) => act(async () => appStateListeners.forEach((listener) => listener(state)));
  let tellNetwork;
  render(<App storage={storage} watchNetwork={(listener) => void (tellNetwork = listener)} />);
  await wait();
  await wait(200);
  return {
    storage,
    setOnline: (isOnline) => act(() => tellNetwork(isOnline)),
    /** No timer runs in the background; only the clock moves. */
    async background(ms) {
      await tellAppState('background');
      jest.setSystemTime(Date.now() + ms);
      await tellAppState('active');
    },
  };
}

export async function openChapter(chapterId, tab) {
  const { gradeCode, title } = contentOf(chapterId).chapter;
  await tap(new RegExp(`^${gradeCode},`));
  fireEvent.press(screen.getByText(title));
  await wait(500);
  if (tab) await tap(tab, 'tab');
}

export async function startQuiz(chapterId, kind) {
  await openChapter(chapterId, kind === 'test' ? 'Chapter quiz' : 'Quizzes');
  await tap(/^Start the/);
  return questionsOf(chapterId, kind);
}

export const layOut = (view, layout) =>
  act(async () =>
    view.props.onLayout({ persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 360, ...layout } } }),
  );

/** Nothing has a size in jest, so a windowed list mounts nothing. This gives it a screen tall enough for all its rows. */
export async function layOutList(testID) {
  const list = screen.getByTestId(testID);
  await layOut(list, { height: 30_000 });
  const views = list.findAll(({ type, props }) => type === 'View' && props.onLayout);
  for (const view of views) await layOut(view, { height: 100 });
  await wait(500);
}
