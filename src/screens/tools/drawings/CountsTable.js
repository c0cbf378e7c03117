import { StyleSheet, View } from 'react-native';
import { Words } from '../../../components/ui/Words';
import { useGradualCount } from '../../../hooks/useGradualCount';
import { palette, tints } from '../../../styles/theme';

const BATCH = 15;
const HEADINGS = ['Valeur', 'Effectif', 'Effectif cumulé'];

function Row({ cells, role = 'cell', ground }) {
  return (
    <View role="row" style={[styles.row, { backgroundColor: ground }]}>
      {cells.map((text, index) => (
        <View key={index} role={role} style={styles.cell}>
          <Words centred bold={Boolean(ground)} size="small">
            {text}
          </Words>
        </View>
      ))}
    </View>
  );
}

/** Values with their counts and cumulated counts. The rows whose index is in `middle` hold the median. */
export function CountsTable({ rows, middle }) {
  const count = BATCH * useGradualCount(Math.ceil(rows.length / BATCH));
  return (
    <View role="table" style={styles.table}>
      <Row cells={HEADINGS} role="columnheader" ground={tints.teal.ground} />
      {rows.slice(0, count).map((cells, index) => (
        <Row key={index} cells={cells} ground={middle.includes(index) ? palette.amber : undefined} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderTopWidth: 1, borderLeftWidth: 1, borderColor: palette.teal },
  row: { flexDirection: 'row' },
  cell: {
    flex: 1,
    justifyContent: 'center',
    padding: 4,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.teal,
  },
});
