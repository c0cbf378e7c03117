import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Names the browser's tab after the screen in front. Going through the navigator would redraw it at each question, and
 * as a hook this would redraw the screen that is being left.
 */
export function PageTitle({ title }) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && globalThis.document) globalThis.document.title = title;
  }, [title, isFocused]);
  return null;
}
