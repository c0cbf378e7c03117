import assert from 'node:assert/strict';
import { test } from 'node:test';
import { typeset } from '../../src/domain/maths/typeset.js';
import { parseSpans } from '../../src/domain/text/markup.js';
import { speakSpans } from '../../src/domain/text/spokenText.js';

const LINES = [
  ['Il est 9 h 05.', 'Il est 9 heures 5.'],
  ['Le film dure 1 h 40 min.', 'Le film dure 1 heure 40 minutes.'],
  ['Une aire de 48 cm².', 'Une aire de 48 centimètres carrés.'],
  ['Un volume de $1,5$ m³.', 'Un volume de 1,5 mètre cube.'],
  ['Il roule à 30 km/h.', 'Il roule à 30 kilomètres par heure.'],
  ['Donne le résultat en cm.', 'Donne le résultat en centimètres.'],
  ['Une baisse de 25 %.', 'Une baisse de 25 pour cent.'],
  ['Une baisse de 25%.', 'Une baisse de 25 pour cent.'],
  ['Il y a 12 500 habitants.', 'Il y a 12500 habitants.'],
  ['Chacun a 6,40 €.', 'Chacun a 6 euros 40.'],
  ['Chacun a 3,05 €.', 'Chacun a 3,05 euros.'],
  ['La série 12 ; 3,5 ; 20 ; 7.', 'La série 12, puis 3,5, puis 20, puis 7.'],
  ['Il en a 3 ; 2 sont verts.', 'Il en a 3 ; 2 sont verts.'],
  ['Le côté adjacent $[UV]$.', 'Le côté adjacent U V.'],
  ['Combien mesure $[AC]$ ?', 'Combien mesure le segment A C ?'],
  ['Le milieu de $[AB]$.', 'Le milieu du segment A B.'],
  ['Les droites $(EF)$ et $(ST)$.', 'Les droites E F et S T.'],
  ['Ici, $(MN)$ est parallèle à $(BC)$.', 'Ici, la droite M N est parallèle à la droite B C.'],
  ['Mesure l’angle $\\widehat{EOF}$.', 'Mesure l’angle E O F.'],
  ['La formule `=SOMME(B2:B4)`.', 'La formule égale somme de B2 à B4.'],
];

for (const [line, words] of LINES) {
  test(`${line} is said « ${words} »`, () => {
    assert.equal(
      speakSpans(parseSpans(line), (latex) => typeset(latex).spoken),
      words,
    );
  });
}
