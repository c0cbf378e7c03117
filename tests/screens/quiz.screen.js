import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../support/memoryStorage';
import { choose, contentOf, control, launch, layOutList, startQuiz, tap, wait } from './phone';

const CHAPTER = '4e-fractions';
const MINUTE = 60_000;
const choiceOrder = () => screen.getAllByRole('radio').map(({ props }) => props.testID);

async function kill(storage, minutesAway) {
  screen.unmount();
  jest.setSystemTime(Date.now() + minutesAway * MINUTE);
  const phone = await launch(createMemoryStorage(storage.disk));
  await wait(500);
  return phone;
}

test('a wrong choice locks, stays with the right one alone, and has its own mistake named', async () => {
  const { storage } = await launch();
  const [question] = await startQuiz(CHAPTER, 'practice');
  const order = choiceOrder();
  const wrong = (question.correctIndex + 1) % 4;
  await choose(question, false);
  await choose(question, true);

  expect(choiceOrder()).toEqual(order.filter((id) => [wrong, question.correctIndex].includes(Number(id.at(-1)))));
  expect(storage.items('attempts')[0].answers[0]).toBe(wrong);
  expect(screen.getByTestId('robot-wrong')).toBeOnTheScreen();
  const said = screen.getByTestId('verdict').findAll(({ props }) => typeof props.text === 'string');
  expect([...new Set(said.map(({ props }) => props.text))]).toEqual([
    'Not quite…',
    question.mistakes[wrong],
    question.explanation,
  ]);
});

test('a missed question leads to the lesson section that teaches it', async () => {
  await launch();
  const questions = await startQuiz(CHAPTER, 'practice');
  for (const [index, question] of questions.entries()) {
    await choose(question, index !== 4);
    await tap(index < 9 ? 'Next' : 'See my score');
  }
  expect(screen.getByTestId('score')).toHaveTextContent('9/10');
  expect(screen.getAllByTestId('verdict')).toHaveLength(1);
  await tap(/^Go over/);
  await layOutList('lesson');
  expect(
    screen.getByRole('heading', {
      name: contentOf(CHAPTER).sections.find(({ id }) => id === questions[4].sectionId).title,
    }),
  ).toBeOnTheScreen();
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

  test('is not offered if this course lacks one of its versions', async () => {
    const { storage } = await startAndAnswer();
    storage.disk.set('maths.attempts', storage.disk.get('maths.attempts').replace(/",\d+\]/, '",99]'));
    await kill(storage, 1);
    await wait();
    expect(screen.queryByText('Resume the chapter quiz')).toBeNull();
    await startQuiz(CHAPTER, 'test');
    expect(screen.getByText(/^Question 1 of/)).toBeOnTheScreen();
  });
});

test('a practice quiz in a killed app resumes at its next question', async () => {
  const { storage } = await launch();
  const [question] = await startQuiz(CHAPTER, 'practice');
  await choose(question);
  await kill(storage, 600);
  await tap('Resume the quiz');
  expect(screen.getByText('Question 2 of 10')).toBeOnTheScreen();
});

test('an app left open overnight offers yesterday’s miss in the morning', async () => {
  const { storage } = await launch();
  const [question] = await startQuiz(CHAPTER, 'practice');
  await choose(question, false);
  const phone = await kill(storage, 0);
  expect(screen.queryByText(/^To review/)).toBeNull();
  await phone.background(25 * 60 * MINUTE);
  await tap(/^To review: 1\spoint/);
  expect(screen.getByText('Question 1 of 1')).toBeOnTheScreen();
});

test('a run is not called a record while the records cannot be read', async () => {
  const storage = createMemoryStorage();
  storage.rejects = (operation, key) => operation === 'getItem' && /runs|records/.test(key);
  const phone = await launch(storage);
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
  await tap('Challenge');
  await tap('Sixième');
  const [a, sign, b] = screen.getByTestId('mental-sum').props['aria-label'].split(/\s+/);
  for (const digit of String({ '+': Number(a) + Number(b), moins: a - b, fois: a * b }[sign])) await tap(digit);
  await tap('Confirm');
  await phone.background(10 * MINUTE);
  await wait(3000);
  expect(screen.getByText(/1 of 10 right/)).toBeOnTheScreen();
  expect(screen.queryByText(/New record/)).toBeNull();
});
