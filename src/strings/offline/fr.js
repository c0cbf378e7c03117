export const fr = {
  title: 'Hors connexion',
  phases: {
    storing: 'Enregistrement sur cet appareil…',
    ready: 'L’application est prête à servir hors connexion.',
    partial: 'Pour ménager tes données mobiles, tout n’est pas encore enregistré.',
    interrupted: 'L’enregistrement reprendra dès que la connexion reviendra.',
    full: 'Il n’y a plus assez de place sur cet appareil pour tout enregistrer.',
    unavailable: 'Ce navigateur ne peut pas garder l’application. Elle a besoin d’une connexion.',
  },
  missingGrades: (codes) => `Pas encore au complet\u00a0: ${codes}.`,
  missingVoice: 'Il ne manque que la voix.',
  voice: 'La voix d’une classe s’enregistre quand tu ouvres cette classe.',
  storeRest: (megabytes) => `Enregistrer le reste (${megabytes}\u00a0Mo)`,
  update: 'Une nouvelle version est disponible.',
  applyUpdate: 'Mettre à jour',
  updateFailed: 'La mise à jour a besoin d’une connexion.',
};
