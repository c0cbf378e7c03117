import { StyleSheet, View } from 'react-native';
import { palette } from '../../styles/theme';
import { Words } from '../ui/Words';
import { DataTable } from './DataTable';
import { Figure } from './Figure';
import { FlowLine } from './FlowLine';
import { Listing } from './Listing';

/** One block that `parseMarkup` gave. */
export function MarkupBlock({ block, ...look }) {
  switch (block.kind) {
    case 'figure':
      return <Figure name={block.name} />;
    case 'table':
      return <DataTable rows={block.rows} />;
    case 'listing':
      return <Listing {...block} />;
    case 'item':
      return (
        <View style={styles.item}>
          <Words bold size={look.size ?? 'prose'} color={palette.teal}>
            {block.marker}
          </Words>
          <View style={styles.itemBody}>
            <FlowLine spans={block.spans} {...look} />
          </View>
        </View>
      );
    default:
      return <FlowLine spans={block.spans} centred={block.kind === 'display'} {...look} />;
  }
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: 8 },
  itemBody: { flex: 1 },
});
