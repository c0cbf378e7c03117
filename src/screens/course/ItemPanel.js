import { Panel } from '../../components/ui/Panel';
import { ItemHead } from './ItemHead';

/** The card of an item of a chapter: its `ItemHead`, then its content. */
export function ItemPanel({ id, onItemLayout, children, ...head }) {
  return (
    <Panel testID={id} onLayout={({ nativeEvent }) => onItemLayout(id, nativeEvent.layout.y)}>
      <ItemHead id={id} {...head} />
      {children}
    </Panel>
  );
}
