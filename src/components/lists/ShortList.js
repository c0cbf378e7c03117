import { useState } from 'react';
import { palette } from '../../styles/theme';
import { ActionButton } from '../ui/ActionButton';
import { Panel } from '../ui/Panel';
import { Words } from '../ui/Words';

const PAGE = 16;

/** The `first` items, each drawn by `children(item)`, and a button labelled `more`. With no item, it says `none`. */
export function ShortList({ items, first, none, more, children }) {
  const [count, setCount] = useState(first);
  if (!items.length) {
    return (
      <Panel>
        <Words color={palette.muted}>{none}</Words>
      </Panel>
    );
  }
  return (
    <>
      {items.slice(0, count).map(children)}
      {count < items.length && <ActionButton variant="soft" label={more} onPress={() => setCount(count + PAGE)} />}
    </>
  );
}
