import { fireEvent, screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../support/memoryStorage';
import { choose, contentOf, control, launch, startQuiz, tap, wait } from './phone';

const CHAPTER = '4e-fractions';
const MINUTE = 60_000;
const choiceOrder = () => screen.getAllByRole('radio').map(({ props }) => props.testID);

async function kill(storage, minutesAway) {
  screen.unmount();
  jest.setSystemTime(Date.now() + minutesAway * MINUTE);
  return launch(createMemoryStorage(storage.disk));
}

test('a wrong choice locks, keeps its place, and has its own mistake named', async () => {
  const { storage } = await launch();
  const [question] = await startQuiz(CHAPTER, 'practice');
  const order = choiceOrder();
  const wrong = (question.correctIndex + 1) % 4;
  await choose(question, false);
  await choose(question, true);

  expect(choiceOrder()).toEqual(order);
  expect(storage.items('attempts')[0].answers[0]).toBe(wrong);
  expect(screen.getByTestId('robot-wrong')).toBeOnTheScreen();
  const said = screen.getByTestId('verdict').findAll(({ props }) => typeof props.text === 'string');
  expect([...new Set(said.map(({ props }) => props.text))]).toEqual([question.mistakes[wrong], question.explanation]);
});

test('a missed question leads to the lesson section that teaches it', async () => {
  await launch();
  const questions = await startQuiz(CHAPTER, 'practice');
  for (const [index, question] of questions.entries()) {
    await choose(question, index !== 4);
    await tap(index < 9 ? 'Next' : 'See my score');
  }
  expect(screen.getByTestId('score')).toHaveTextContent('9/10');
  expect(screen.getAllByTestId('corrected-item')).toHaveLength(1);
  await tap(/^Go over/);
  expect(
    screen.getByRole('heading', {
      name: contentOf(CHAPTER).sections.find(({ id }) => id === questions[4].sectionId).title,
    }),
  ).toBeOnTheScreen();
});

test('a double tap on Next or on Submit acts once', async () => {
  const { storage } = await launch();
  const questions = await startQuiz(CHAPTER, 'test');
  for (const [index, question] of questions.entries()) {
    expect(screen.getByText(`Question ${index + 1} of ${questions.length}`)).toBeOnTheScreen();
    await choose(question);
    expect(screen.queryByTestId('verdict')).toBeNull();
    const isLast = index === questions.length - 1;
    fireEvent.press(control(isLast ? 'Submit' : 'Next'));
    await wait(120);
    // The second tap lands on whatever now stands at the same place.
    await tap(isLast ? 'Retry' : index === questions.length - 2 ? 'Submit' : 'Next');
  }
  expect(screen.getByTestId('score')).toHaveTextContent('20,0/20');
  expect(storage.items('attempts')).toHaveLength(1);
});

test('ten minutes in the background cost ten minutes, and the last five are announced', async () => {
  const phone = await launch();
  await startQuiz(CHAPTER, 'test');
  await phone.background(10 * MINUTE);
  expect(screen.getByText('20:00')).toBeOnTheScreen();
  await phone.background(16 * MINUTE);
  expect(screen.getByTestId('robot-warning')).toBeOnTheScreen();
});

test('leaving asks first, and the abandoned attempt does not count', async () => {
  const { storage } = await launch();
  const [question] = await startQuiz(CHAPTER, 'practice');
  await choose(question);
  await tap('Back');
  await tap('Keep going');
  expect(storage.items('attempts')[0].status).toBe('in_progress');
  await tap('Back');
  await tap('Leave');
  expect(storage.items('attempts')[0].status).toBe('abandoned');
  expect(control('Start the quiz')).toBeOnTheScreen();
  expect(storage.items('bestScores')).toEqual([]);
});

describe('a chapter quiz in a killed app', () => {
  async function startAndAnswer() {
    const { storage } = await launch();
    const [question] = await startQuiz(CHAPTER, 'test');
    await choose(question);
    return { storage, question };
  }

  test('is offered on Home, with its answers and the right time left', async () => {
    const { storage, question } = await startAndAnswer();
    await kill(storage, 12);
    await wait();
    await tap('Resume the chapter quiz');
    expect(screen.getByText(/^17:5\d$/)).toBeOnTheScreen();
    await tap('Previous');
    expect(screen.getByTestId(`choice-${question.correctIndex}`)).toBeChecked();
  });

  test('is handed in with its saved answers if time ran out', async () => {
    const { storage } = await startAndAnswer();
    await kill(storage, 45);
    await wait();
    await tap('See my mark');
    expect(storage.items('bestScores')[0].best).toBe(contentOf(CHAPTER).quizzes[1].points[0]);
  });

  test('is abandoned if the quiz has been edited since', async () => {
    const { storage } = await startAndAnswer();
    storage.disk.set('maths.attempts', storage.disk.get('maths.attempts').replace('"revision":"', '"revision":"old'));
    await kill(storage, 1);
    await wait();
    expect(storage.items('attempts')[0].status).toBe('abandoned');
    expect(screen.queryByText('Resume the chapter quiz')).toBeNull();
  });
});
