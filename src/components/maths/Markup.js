import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseMarkup } from '../../domain/text/markup';
import { palette } from '../../styles/theme';
import { Words } from '../ui/Words';
import { DataTable } from './DataTable';
import { Figure } from './Figure';
import { FlowLine } from './FlowLine';
import { Listing } from './Listing';

function drawBlock(block, key, look) {
  switch (block.kind) {
    case 'figure':
      return <Figure key={key} name={block.name} />;
    case 'table':
      return <DataTable key={key} rows={block.rows} />;
    case 'listing':
      return <Listing key={key} {...block} />;
    case 'item':
      return (
        <View key={key} style={styles.item}>
          <Words bold size={look.size ?? 'prose'} color={palette.teal}>
            {block.marker}
          </Words>
          <View style={styles.itemBody}>
            <FlowLine spans={block.spans} {...look} />
          </View>
        </View>
      );
    default:
      return <FlowLine key={key} spans={block.spans} centred={block.kind === 'display'} {...look} />;
  }
}

/** French text in the course's markup. Formulas and figures come from `MathsSource`. Also takes `size`, `color`, `bold`. */
export const Markup = memo(function Markup({ text, ...look }) {
  return (
    <View lang="fr" style={styles.blocks}>
      {parseMarkup(text).map((block, index) => drawBlock(block, index, look))}
    </View>
  );
});

const styles = StyleSheet.create({
  blocks: { gap: 8 },
  item: { flexDirection: 'row', gap: 8 },
  itemBody: { flex: 1 },
});
