import { ScreenChrome } from './ScreenChrome';
import { ScrollingColumn } from './ScrollingColumn';

/** The usual screen: one `ScrollingColumn` in its `ScreenChrome`. It takes the props of both. */
export function ScreenFrame({ title, action, pinned, ...page }) {
  return (
    <ScreenChrome title={title} action={action} pinned={pinned}>
      <ScrollingColumn {...page} />
    </ScreenChrome>
  );
}
