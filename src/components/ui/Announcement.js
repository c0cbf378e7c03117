import { useEffect } from 'react';
import { announce } from '../../services/announce';

/** Shows nothing. A phone's screen reader says `text` when it mounts or changes, and again on a new `occasion`. */
export function Announcement({ text, occasion }) {
  useEffect(() => announce(text), [text, occasion]);
  return null;
}
