/**
 * Runs in the page: how many native views the screen in front would have on a phone. There, an Svg is three views
 * (root, group and path), an image is one, and nested text is none.
 */
export function mountedViews() {
  const screen = [...globalThis.document.querySelectorAll('main')].at(-1);
  const count = (selector) => screen.querySelectorAll(selector).length;
  return count(':not(span, path, img)') + 2 * count('svg') - count('img');
}
