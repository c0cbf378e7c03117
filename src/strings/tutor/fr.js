import { plural } from '../fr.js';

const quoted = (title) => `«\u00a0${title}\u00a0»`;
const inDays = (days) => (days <= 0 ? 'aujourd’hui' : days === 1 ? 'demain' : `dans ${days}\u00a0jours`);
const others = (count) => (count === 1 ? 'une autre notion' : `${count}\u00a0autres notions`);

export const fr = {
  open: {
    practice10: { title: 'Quiz en cours', resume: 'Reprendre le quiz' },
    chapter20: { title: 'Contrôle en cours', resume: 'Reprendre le contrôle' },
    answered: (count, total) => `${plural(count, 'réponse')} sur ${total}`,
    handedIn: 'Le temps est écoulé\u00a0: ton contrôle a été rendu.',
    seeMark: 'Voir ma note',
  },
  run: {
    seeChoices: 'Voir les choix',
    replay: 'Réécouter l’explication',
    handIn: {
      title: 'Rendre ta copie\u00a0?',
      message: 'Tu as répondu à tout. Tu ne pourras plus rien modifier.',
      confirm: 'Oui, je la rends',
      cancel: 'Continuer',
    },
    leaveReview: 'Je garde les réponses que tu as déjà données.',
  },
  attempts: {
    title: 'Derniers essais',
    more: 'Afficher plus d’essais',
    noCorrection: 'Ta note compte toujours, mais cette version du cours n’a pas les questions de cet essai.',
  },
  results: {
    title: 'Résultat',
    newBest: 'Nouveau record',
    completed: 'Chapitre terminé',
    perfect: 'Un sans-faute\u00a0!',
    cheer: {
      celebrating: 'Bravo\u00a0!',
      right: 'C’est du bon travail.',
      wrong: 'Chaque erreur t’apprend quelque chose.',
    },
    advice: {
      section: (title) => `Commence par revoir ${quoted(title)}.`,
      chapterQuiz: () => 'Tu peux tenter le contrôle.',
      nextChapter: () => 'Tu maîtrises ce chapitre.',
    },
    comesBack: (days) => `Je t’interroge à nouveau ${inDays(days)}, pour que ça tienne.`,
    toChapterQuiz: 'Passer au contrôle',
    toChapter: (title) => `Chapitre suivant\u00a0: ${title}`,
    redo: 'Refaire mes erreurs',
    missed: 'À revoir',
    right: 'Réussi',
    review: (title) => `Revoir\u00a0: ${title}`,
  },
  tryIt: 'Essaie',
  tryThis: (title) => `Essaie\u00a0: ${title}`,
  won: (count, days) =>
    `${plural(count, 'notion')} ${count > 1 ? 'réussies' : 'réussie'} aujourd’hui\u00a0! On y revient ${inDays(days)}.`,
  proposals: {
    review: {
      says: (chapter, [first, ...rest]) =>
        `Dans ${quoted(chapter)}, on revoit ${quoted(first)}${rest.length ? ` et ${others(rest.length)}` : ''}\u00a0?`,
      label: (count) => `À revoir\u00a0: ${plural(count, 'notion')}`,
    },
    exercise: {
      says: (chapter, [section]) => `Dans ${quoted(chapter)}, refais sans aide l’exercice sur ${quoted(section)}.`,
      label: () => 'Refaire l’exercice',
    },
    reread: {
      says: (chapter, [section]) => `Dans ${quoted(chapter)}, relis ${quoted(section)}. Je t’interroge dessus demain.`,
      label: () => 'Relire ce passage',
    },
    lesson: {
      says: (chapter, [section]) => `Dans ${quoted(chapter)}, tu en étais à ${quoted(section)}.`,
      label: () => 'Reprendre la leçon',
    },
    practice: {
      says: (chapter) => `Dix questions pour voir où tu en es dans ${quoted(chapter)}\u00a0?`,
      label: () => 'Passer au quiz',
    },
    chapterQuiz: {
      says: (chapter) => `Tu as bien avancé dans ${quoted(chapter)}. On tente le contrôle\u00a0?`,
      label: () => 'Tenter le contrôle',
    },
  },
  row: {
    toReview: (count) => `${plural(count, 'notion')} à revoir`,
    practice: (score) => `Quiz\u00a0${score}`,
    started: 'Commencé',
  },
  points: {
    title: 'Notions à revoir',
    none: 'Rien à revoir. Les notions manquées dans un quiz ou un exercice s’afficheront ici.',
    more: 'Afficher plus de notions',
    due: (days) => `À revoir ${inDays(days)}`,
    rightDays: (count) => `Réussie ${count}\u00a0fois`,
  },
};
