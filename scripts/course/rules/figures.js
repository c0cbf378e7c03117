import { auditFigures } from '../../figures/audit.js';
import { drawingsOf, figureUsesOf } from '../walk.js';

export async function* figuresAreDrawnAndUsed(source) {
  const { names, problems } = await auditFigures(source.places, drawingsOf(source));
  yield* problems.map((problem) => ({ file: 'figures.js', ...problem }));

  const uses = figureUsesOf(source);
  for (const { file, item, name } of uses) {
    if (!names.includes(name)) yield { file, item, cause: `figures.js has no figure "${name}"` };
  }
  for (const name of names) {
    if (!uses.some((use) => use.name === name)) yield { file: 'figures.js', item: name, cause: 'is shown nowhere' };
  }
  if (/geometry|functions/.test(source.chapter.theme) && uses.filter(({ file }) => file === 'lesson.yaml').length < 3) {
    yield { file: 'lesson.yaml', item: 'lesson', cause: 'needs at least 3 figures in this theme' };
  }
}
