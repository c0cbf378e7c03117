import { releasedVersions, versionDigests } from '../released.js';
import { sameText } from '../versions/candidates.js';
import { versionCounts } from '../versions/counts.js';
import { blanksOf } from '../versions/fill.js';
import { drawableOf, questionsOf } from '../walk.js';

export function* questionsHaveTheirVersions(source) {
  for (const { quiz, question } of questionsOf(source)) {
    const fault = (cause) => ({ file: `${quiz}.versions.yaml`, item: question.id, cause });
    const versions = drawableOf(question);
    const { least } = versionCounts(source, { quiz, question });
    if (versions.length < least) yield fault(`has ${versions.length} versions, not at least ${least}`);
    else if (versions.every(({ right }) => sameText(right, versions[0].right)))
      yield fault('all its versions have the same key');
    if (question.versions[0].check && question.templates.some(({ check }) => !check))
      yield fault('its first version has a check, so its templates need one');
  }
}

export function* versionsDiffer(source) {
  const seen = new Map();
  for (const { file, question } of questionsOf(source)) {
    for (const { label, prompt, figure, drawing, right } of drawableOf(question)) {
      const key = JSON.stringify([prompt, drawing ?? figure, right]);
      if (seen.has(key)) yield { file, item: label, cause: `repeats ${seen.get(key)}` };
      seen.set(key, label);
    }
  }
}

export function* releasedVersionsRemain(source) {
  const present = versionDigests(source);
  for (const [id, versions] of Object.entries(releasedVersions(source))) {
    const [quiz, question] = id.split('.');
    for (const [version, digest] of Object.entries(versions)) {
      if (present[id]?.[version] === digest) continue;
      const cause = present[id]?.[version]
        ? `its choices were released: retire it and add another, or if they are only reworded run npm run course:release -- ${source.id}`
        : 'this version was released, so it must stay: retire it instead';
      yield { file: `${quiz}.yaml`, item: `${question} v${version}`, cause };
    }
  }
}

const tokensOf = (expression) => ` ${expression.match(/[\w.]+|\S/g).join(' ')} `;
const leavesOf = (field) => (typeof field === 'string' ? [field] : Object.values(field).flatMap(leavesOf));

/** The blanks of a template's check that take their value from the key's side, and not from the statement. */
function borrowedBlanks(template) {
  const withCases = (blanks) =>
    blanks.flatMap((blank) => [blank, ...template.cases.flatMap((row) => blanksOf(String(row[blank] ?? '')))]);
  const [stated, keyed] = [template.prompt, template.right].map((text) => withCases(blanksOf(text)).map(tokensOf));
  const hasFigure = Boolean(template.drawing ?? template.figure);
  return withCases(leavesOf(template.check).flatMap(blanksOf)).filter((blank) => {
    if (stated.some((tokens) => tokens.includes(tokensOf(blank)))) return false;
    const isGiven = blank in template.draw || blank in template.cases[0];
    const isKey = [blank, template.let[blank] ?? blank].some((each) => keyed.includes(tokensOf(each)));
    return hasFigure ? isKey && !isGiven : isKey || !isGiven;
  });
}

export function* checksComeFromTheStatement(source) {
  for (const { quiz, question } of questionsOf(source)) {
    const blanks = new Set(question.templates.filter(({ check }) => check).flatMap(borrowedBlanks));
    if (!blanks.size) continue;
    const cause = `the check uses <<${[...blanks].join('>>, <<')}>>, which the prompt does not show: let the check compute from the prompt's data`;
    yield { file: `${quiz}.versions.yaml`, item: question.id, cause };
  }
}
