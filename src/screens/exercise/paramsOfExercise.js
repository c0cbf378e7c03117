export const paramsOfExercise = ({ id, chapterId }, hadHint) => ({
  chapterId,
  name: id.split('.').at(-1),
  hint: hadHint ? 'read' : undefined,
});
