import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { pronounce } from '../../scripts/voice/pronounce.js';

const skip = spawnSync('espeak-ng', ['--version']).error && 'espeak-ng is not installed';

const SOUNDS = [
  ['6 plus 10', 'sis plys dis'],
  ['le plus grand', 'lə ply ɡʁɑ̃'],
  ['3 fois plus.', 'tʁwa fwa plys.'],
  ['6 mètres', 'si mɛtʁ'],
  ['6 euros', 'siz øʁo'],
  ['100 ans', 'sɑ̃t ɑ̃'],
  ['1 heure', 'yn œʁ'],
  ['9 heures', 'nœv œʁ'],
  ['21 cartes', 'vɛ̃teyn kaʁt'],
  ['0,07', 'zeʁo viʁɡyl zeʁo sɛt'],
  ['3 huitièmes', 'tʁwa yitjɛm'],
  ['2 centièmes', '“døː” sɑ̃tjɛːm'],
  ['3 centièmes', 'tʁwa sɑ̃tjɛːm'],
  ['partage 2 brioches', 'paʁtaʒ “døː” bʁioʃ'],
  ['les deux termes', 'le dø tɛʁm'],
  ['2 mètres', 'dø mɛtʁ'],
  ['7 parts', '“sɛt” paʁ'],
  ['ajoute 2 cinquièmes', 'aʒut, “døː” sɛ̃kjɛm'],
  ['200', 'døːsɑ̃'],
  ['de 57', 'də sɛ̃kɑ̃tsɛtt'],
  ['plus 1 sixième', 'plys ɛ̃ sizjɛm'],
  ['prend un au hasard', 'pʁɑ̃ œ̃ o azaʁ'],
  ['moins 2 cinquièmes', 'mwɛ̃ “døː” sɛ̃kjɛm'],
  ['2 neuvièmes', '“døː” nœvjɛm'],
  ['2 fois 7 égale 14', 'dø fwa sɛtt, eɡal katɔʁz'],
  ['7 vaut 7', 'sɛt, vo sɛt'],
  ['7 fois 5', '“sɛt” fwa sɛ̃k'],
  ['sept cinquièmes', '“sɛt” sɛ̃kjɛm'],
  ['10 carreaux', 'diː kaʁo'],
  ['10 puissance 3', '“dis” pyisɑ̃s tʁwa'],
  ['puissance 6 watts', 'pyisɑ̃s, sis wat'],
  ['1 moins 4', '“œ̃” mwɛ̃ katʁ'],
  ['1,2', 'ɛ̃ viʁɡyl dø'],
  ['puis 17', 'pyi “disɛt”'],
  ['15 centimètres', 'kɛ̃zə sɑ̃timɛtʁ'],
  ['15 mètres', 'kɛ̃z mɛtʁ'],
  ['180', 'sɑ̃katʁəvɛ̃'],
  ['moins 100', '“mwɛ̃” sɑ̃'],
  ['pour pi', 'puʁ “pi”'],
  ['cosinus', 'kosinys'],
  ['le segment A C', 'lə sɛɡmɑ̃aːseː'],
  ['on a A M', 'ɔ̃n a, aɛm'],
  ['E F', 'œɛf'],
  ['le segment E F', 'lə sɛɡmɑ̃, øːɛf'],
  ['A J Z', '“a” “ʒij” “zɛd'],
  ['3 x', 'tʁwaiks'],
  ['C M', 'seɛm'],
  ['2 degrés égale', 'dø dəɡʁe eɡal'],
  ['Pythagore et Thalès', 'pitaɡɔʁ e talɛs'],
];

for (const [text, ipa] of SOUNDS) {
  test(`« ${text} » sounds /${ipa}/`, { skip }, () => assert.equal(pronounce(text).replace(/[ˈˌ]/g, ''), ipa));
}

test('a word that would be read as English is refused', { skip }, () => {
  assert.throws(() => pronounce('un match de football'), /read as English/);
});
