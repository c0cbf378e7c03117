import assert from 'node:assert/strict';
import test from 'node:test';
import { en } from '../../src/strings/en.js';
import { en as entryEn } from '../../src/strings/entry/en.js';
import { fr as entryFr } from '../../src/strings/entry/fr.js';
import { fr } from '../../src/strings/fr.js';
import { en as tutorEn } from '../../src/strings/tutor/en.js';
import { fr as tutorFr } from '../../src/strings/tutor/fr.js';

const shapeOf = (value) =>
  typeof value === 'object'
    ? Object.fromEntries(Object.entries(value).map(([key, each]) => [key, shapeOf(each)]))
    : typeof value;

test('French and English have the same labels', () => assert.deepEqual(shapeOf(en), shapeOf(fr)));

test('so do their keypads', () => assert.deepEqual(shapeOf(entryEn), shapeOf(entryFr)));

test('so does the tutor', () => assert.deepEqual(shapeOf(tutorEn), shapeOf(tutorFr)));
