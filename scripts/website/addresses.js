export const worksheetPath = (chapterId) => `/site/${chapterId}/fiche.html`;

export const answerKeyPath = (chapterId, exerciseId) => `/site/${chapterId}/corrige-${exerciseId}.html`;
