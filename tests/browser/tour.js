import { TOOL_IDS } from '../../src/config/course.js';
import { jumpTo, tapFurtherDown } from './lesson.js';
import { button, choose, expect, generated, restoreProfile, startQuiz } from './support.js';

/** Visits every screen and dialog in the states that matter, and calls `inspect(name)` on each. */
export async function tour(page, inspect) {
  const visit = async (path, ready) => {
    await page.goto(path);
    await ready.waitFor();
  };

  await visit('/favourites', page.getByText('No favourites yet'));
  await inspect('no favourites');
  await restoreProfile(page);
  for (const [path, ready] of [
    ['/', button(page, 'Continue with 4e')],
    ['/grade/4e', button(page, /Pythagore/)],
    ['/favourites', button(page, /^Comparer/)],
    ['/search?q=fractions', page.getByTestId('finding').first()],
    ['/nowhere', button(page, 'Go to Home')],
    ['/tools', button(page, /^Fractions/)],
    ['/profile', button(page, 'Reset progress')],
  ]) {
    await visit(path, ready);
    await inspect(path);
  }
  await button(page, 'Reset progress').click();
  await inspect('confirmation');

  await visit('/chapter/4e-statistiques', button(page, 'Worksheets'));
  await inspect('lesson');
  for (const sheet of [/^Outline/, 'Essentials']) {
    await button(page, sheet).click();
    await inspect(String(sheet));
    await button(page, 'Close').click();
  }
  await jumpTo(page, generated('4e-statistiques').sections.findIndex(({ kind }) => kind === 'diagram') + 1);
  await tapFurtherDown(page, button(page, /Enlarge the figure/));
  await inspect('enlarged figure');
  await button(page, 'Close').click();
  await page.getByRole('tab', { name: 'Exercises' }).click();
  await button(page, 'Go on to the quiz').waitFor();
  await button(page, 'Hint').first().click();
  await inspect('exercises');
  await button(page, 'Answer').first().click();
  await button(page, 'Nudge').click();
  await inspect('exercise');
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Chapter quiz' }).click();
  await inspect('chapter quiz tab');

  const [question] = await startQuiz(page, '4e-fractions', 'practice');
  await inspect('question');
  await choose(page, question, false);
  await inspect('verdict');

  const items = await startQuiz(page, '4e-fractions', 'test');
  await choose(page, items[0], false);
  await inspect('chapter quiz');
  await button(page, 'Submit').click();
  await button(page, 'Submit anyway').click();
  await expect(page.getByTestId('corrected-item')).toHaveCount(items.length);
  await inspect('correction');

  await visit('/challenge', button(page, 'Terminale'));
  await inspect('levels');
  await button(page, 'Terminale').click();
  await inspect('challenge');
  for (let count = 0; count < 10; count += 1) await page.keyboard.type('1\n');
  await button(page, 'Change level').waitFor();
  await inspect('challenge summary');

  await visit('/tools/fractions', page.getByRole('textbox').first());
  await page.getByRole('textbox').first().fill('3/0');
  await page.getByTestId('robot-warning').waitFor();
  await inspect('refused input');

  for (const toolId of TOOL_IDS) {
    await page.goto(`/tools/${toolId}`);
    await button(page, /example/i).click();
    await button(page, 'Calculate').click();
    await page.getByTestId('robot-explaining').first().waitFor();
    await inspect(toolId);
  }
}
