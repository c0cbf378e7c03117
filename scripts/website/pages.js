import { basename } from 'node:path';
import { escapeUTF8 as escape } from 'entities';
import { answersOf } from '../course/parts/shortAnswer.js';
import { answerKeyPath, worksheetPath } from './addresses.js';
import { createHtmlWriter } from './htmlWriter.js';

const frame = (content, title, body, definitions) => `<!doctype html>
<html lang="fr">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'self'; script-src 'none'; style-src 'self' 'unsafe-inline'">
<title>${escape(`${title} · ${content.chapter.title}`)}</title>
<link rel="icon" href="../theo.png">
<link rel="stylesheet" href="../site.css">
<header>
<img src="../theo.png" alt="" width="64" height="64">
<div><p>${content.chapter.gradeCode} · ${escape(title)}</p><h1>${escape(content.chapter.title)}</h1></div>
</header>
<main>${body}</main>
${definitions}
</html>
`;

const statementOf = (html, { stars, calculator, statement, figure }, index) => `<section class="exercise">
<h2>Exercice ${index + 1} <span class="stars" role="img" aria-label="Difficulté ${stars} sur 3">${'★'.repeat(stars)}${'☆'.repeat(3 - stars)}</span>
<small>${calculator ? 'Calculatrice autorisée' : 'Sans calculatrice'}</small></h2>
${html.markup(statement)}${figure ? html.figure(figure) : ''}
</section>`;

function worksheet(source, content) {
  const html = createHtmlWriter(content.figures);
  const body = `<p class="pupil"><span>Nom :</span><span>Classe :</span><span>Date :</span></p>
<div class="sheet">${source.exercises.map((exercise, index) => statementOf(html, exercise, index)).join('\n')}</div>`;
  return frame(content, 'Fiche d’exercices', body, html.definitions());
}

function answerKey(source, content, exercise, index) {
  const html = createHtmlWriter(content.figures);
  const body = `${statementOf(html, exercise, index)}
<section><h2>Solution rédigée</h2>${html.markup(exercise.solution)}</section>
<section class="answer"><h2>Réponse</h2>${html.markup(answersOf(exercise))}</section>
<nav><a href="${basename(worksheetPath(source.id))}">Fiche d’exercices du chapitre</a></nav>`;
  return frame(content, `Corrigé de l’exercice ${index + 1}`, body, html.definitions());
}

/** A chapter's pages as `[path, html]`: its worksheet, and an answer key for each exercise. */
export const pagesOf = (source, content) => [
  [worksheetPath(source.id), worksheet(source, content)],
  ...source.exercises.map((exercise, index) => [
    answerKeyPath(source.id, exercise.id),
    answerKey(source, content, exercise, index),
  ]),
];
