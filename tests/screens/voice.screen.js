import { act, screen } from '@testing-library/react-native';
import { speaker } from './fakeAudio';
import { choose, launch, startQuiz, tap, wait } from './phone';

const LISTEN = 'Listen to the question';

async function startHeardQuiz() {
  speaker.reset();
  const phone = await launch();
  return { phone, questions: await startQuiz('6e-fractions', 'practice') };
}

test('a whole quiz plays its twenty clips in a row, one at a time, and holds none afterwards', async () => {
  const { questions } = await startHeardQuiz();
  for (const [index, question] of questions.entries()) {
    await tap(LISTEN);
    await choose(question);
    expect([...speaker.loaded].map(({ clip }) => clip)).toEqual([question.audioExplanationAsset]);
    await tap(index < 9 ? 'Next' : 'See my score');
  }
  expect(speaker.played).toEqual(questions.flatMap((each) => [each.audioPromptAsset, each.audioExplanationAsset]));
  expect(speaker.loaded.size).toBe(0);
});

test('a silenced iPhone is overridden only for the clip that the pupil asks for', async () => {
  const { questions } = await startHeardQuiz();
  await choose(questions[0]);
  expect(speaker.overridesSilence).toBe(false);
  await tap('Next');
  await tap(LISTEN);
  expect(speaker.overridesSilence).toBe(true);
  await choose(questions[1]);
  expect(speaker.overridesSilence).toBe(false);
});

test('Théo stops talking when the headphones are unplugged', async () => {
  await startHeardQuiz();
  await tap(LISTEN);
  expect(screen.queryByRole('button', { name: LISTEN })).toBeNull();
  act(() => speaker.loaded.forEach((sound) => sound.tell({ isPlaying: false, shouldPlay: true })));
  expect(screen.getByRole('button', { name: LISTEN })).toBeOnTheScreen();
});

test('leaving while a clip loads plays nothing and unloads it', async () => {
  await startHeardQuiz();
  let arrive;
  speaker.load = () => new Promise((resolve) => (arrive = resolve));
  await tap(LISTEN);
  await tap('Back');
  await tap('Leave');
  await wait(1000);
  await act(async () => arrive());
  expect([speaker.played, speaker.loaded.size]).toEqual([[], 0]);
});

test('the background and the mute switch stop the voice, and muted nothing plays', async () => {
  const { phone, questions } = await startHeardQuiz();
  await tap(LISTEN);
  await phone.background(1000);
  expect(speaker.loaded.size).toBe(0);
  await tap(LISTEN);
  await tap('Mute');
  await choose(questions[0]);
  expect([speaker.played.length, speaker.loaded.size]).toEqual([2, 0]);
  expect(screen.queryByRole('button', { name: LISTEN })).toBeNull();
});

test('a clip that fails hides its button without a word', async () => {
  await startHeardQuiz();
  speaker.load = () => Promise.reject(new Error('corrupt'));
  await tap(LISTEN);
  expect(screen.queryByRole('button', { name: LISTEN })).toBeNull();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('the explanation can be heard again', async () => {
  const { questions } = await startHeardQuiz();
  await choose(questions[0]);
  await tap('Stop the audio');
  await tap('Hear the explanation again');
  expect(speaker.played).toEqual([questions[0].audioExplanationAsset, questions[0].audioExplanationAsset]);
});
