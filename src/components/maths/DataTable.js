import { StyleSheet, View } from 'react-native';
import { palette, tints } from '../../styles/theme';
import { SideScroll } from '../ui/SideScroll';
import { FlowLine } from './FlowLine';
import { useTableColumns } from './useTableColumns';

export function DataTable({ rows }) {
  const widths = useTableColumns(rows);
  const total = (key) => widths.reduce((sum, width) => sum + width[key], 1);
  return (
    <SideScroll contentContainerStyle={styles.room}>
      <View role="table" style={[styles.table, { width: total('least'), maxWidth: total('ideal') * 1.3 }]}>
        {rows.map((cells, rowIndex) => (
          <View key={rowIndex} role="row" style={[styles.row, rowIndex === 0 && styles.heading]}>
            {cells.map((spans, index) => (
              <View
                key={index}
                role="cell"
                style={[
                  styles.cell,
                  { width: widths[index].least, flexGrow: widths[index].ideal - widths[index].least + 10 },
                ]}
              >
                <FlowLine spans={spans} size="small" bold={rowIndex === 0} centred />
              </View>
            ))}
          </View>
        ))}
      </View>
    </SideScroll>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, justifyContent: 'center' },
  table: {
    flexGrow: 1,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: tints.teal.edge,
    backgroundColor: palette.white,
  },
  row: { flexDirection: 'row' },
  heading: { backgroundColor: tints.teal.ground },
  cell: {
    justifyContent: 'center',
    padding: 4,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: tints.teal.edge,
  },
});
