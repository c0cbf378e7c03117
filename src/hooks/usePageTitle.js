import { useEffect } from 'react';

/** Names the browser's tab after the screen in front. Going through the navigator would redraw it at each question. */
export function usePageTitle(title, isFocused) {
  useEffect(() => {
    if (isFocused && globalThis.document) globalThis.document.title = title;
  }, [title, isFocused]);
}
