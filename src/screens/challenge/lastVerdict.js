import { writeSolved } from '../../domain/challenge/questions';
import { strings } from '../../strings';
import { palette, tints } from '../../styles/theme';

/** Théo's `{ mood, color, text }` on what last happened in a run. */
export function lastVerdict({ results, questions, isUnread }) {
  const words = strings.challenge;
  const result = results.at(-1);
  if (isUnread) return { mood: 'warning', color: tints.orange.ink, text: words.unread };
  if (!result) return { mood: 'thinking', color: palette.teal, text: words.go };
  if (result.isRight) return { mood: 'right', color: palette.right, text: words.earned(result.earned) };
  const solved = writeSolved(questions[results.length - 1]);
  return { mood: 'wrong', color: tints.orange.ink, text: (result.isLate ? words.late : words.missed)(solved) };
}
