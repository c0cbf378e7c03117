import { choicesOf, proseOf, textsOf, versionsOf } from '../walk.js';

const NAMES_A_CHOICE =
  /\b(réponse|choix|proposition) [A-D1-4]\b|(première|deuxième|troisième|dernière) (réponse|proposition)\b|(aucune|toutes) (de )?ces (réponses|propositions)/;
const ASSUMES_THE_RESULT = /\b(bravo|bien joué|dommage|félicitations)\b/i;

export function* choicesDiffer(source) {
  for (const { file, version } of versionsOf(source)) {
    if (new Set(choicesOf(version).map((choice) => choice.replace(/\s/g, ''))).size < 4) {
      yield { file, item: version.label, cause: 'two choices are the same' };
    }
  }
}

export function* textSuitsAnyOrderAndResult(source) {
  for (const { file, item, field, blocks } of textsOf(source)) {
    if (!/practice|test/.test(file)) continue;
    const [named] = proseOf(blocks).match(NAMES_A_CHOICE) ?? [];
    if (named) yield { file, item, cause: `« ${named} » cannot be said of shuffled choices` };
    if (field === 'explanation' && ASSUMES_THE_RESULT.test(proseOf(blocks))) {
      yield { file, item, cause: 'must suit a right answer as well as a wrong one' };
    }
  }
}
