import assert from 'node:assert/strict';
import test from 'node:test';
import { TOOL_IDS } from '../../src/config/course.js';
import { createSearch } from '../../src/domain/search/index.js';
import { fr } from '../../src/strings/fr.js';
import { generated } from '../support/generated.js';

const { chapters } = generated('index');
const search = await createSearch({ chapters, terms: generated('searchTerms'), toolNames: fr.tools.names });
const idsFor = (query) => search(query).map(({ id }) => id);

// What a pupil types, and the chapter that the best finding of its grade belongs to.
for (const [query, chapterId] of [
  ['identités remarquables', '3e-calcul-litteral'],
  ['identite remarcable', '3e-calcul-litteral'],
  ['PYTAGORE', '4e-pythagore'],
  ['pyhtagore', '4e-pythagore'],
  ['calculer l’hypothénuse', '4e-pythagore'],
  ['théorème de talès', '3e-thales'],
  ['soh cah toa', '3e-trigonometrie'],
  ['trigo', '1re-trigonometrie'],
  ['c’est quoi le discriminant ?', '1re-second-degre'],
  ['comment additionner des fractions', '5e-fractions'],
  ['TVI', 'tle-continuite'],
  ['ln', 'tle-logarithme'],
  ['%', '2de-pourcentages'],
]) {
  test(`« ${query} » leads to ${chapterId}`, () => {
    const grade = chapterId.split('-')[0];
    assert.equal(search(query).find(({ id }) => id.startsWith(`${grade}-`))?.chapter.id, chapterId);
  });
}

test('a tool is found by its name, and by what pupils call it', () => {
  for (const id of TOOL_IDS) assert.ok(idsFor(fr.tools.names[id]).includes(id), id);
  for (const [query, id] of Object.entries({
    'regle de trois': 'cross-multiplication',
    delta: 'quadratic',
    soldes: 'percentages',
  }))
    assert.ok(idsFor(query).includes(id), query);
});

test('every chapter and section is found by its title', () => {
  for (const { id, title } of chapters.flatMap((chapter) => [chapter, ...chapter.sections]))
    assert.ok(idsFor(title).includes(id), id);
});

test('what names nothing finds nothing', () => {
  for (const query of ['', '  ', '(*[', 'de la', 'zzzzzz', '😀']) assert.deepEqual(idsFor(query), [], query);
});
