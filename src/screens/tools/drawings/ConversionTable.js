import { StyleSheet, View } from 'react-native';
import { SideScroll } from '../../../components/ui/SideScroll';
import { Words } from '../../../components/ui/Words';
import { palette, tints } from '../../../styles/theme';
import { useTextScale } from '../../../hooks/useTextScale';

/** See `conversionTable`. The units digit of each row is tinted, and the zeros that were added are coloured. */
export function ConversionTable({ span, groups, aliases, rows }) {
  const cellCount = rows[0].length;
  const width = cellCount * (span === 1 ? 29 : aliases ? 24 : 16.5) * useTextScale();
  const cellStyle = (index) => [
    styles.cell,
    { width: `${100 / cellCount}%` },
    (index + 1) % span === 0 && styles.lastOfGroup,
  ];
  return (
    <SideScroll contentContainerStyle={styles.room}>
      <View style={[styles.table, { width, maxWidth: width * 1.6 }]}>
        <View style={[styles.row, styles.heading]}>
          {groups.map((symbol, index) => (
            <View key={index} style={[styles.cell, styles.lastOfGroup, { width: `${100 / groups.length}%` }]}>
              <Words bold size="tiny" color={tints.teal.ink}>
                {symbol}
              </Words>
            </View>
          ))}
        </View>
        {aliases && (
          <View style={[styles.row, styles.heading]}>
            {aliases.map((symbol, index) => (
              <View key={index} style={cellStyle(index)}>
                <Words bold size="tiny" color={tints.teal.ink}>
                  {symbol}
                </Words>
              </View>
            ))}
          </View>
        )}
        {rows.map((cells, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {cells.map(({ digit, isUnits, hasComma, isAdded }, index) => (
              <View key={index} style={[cellStyle(index), isUnits && styles.units]}>
                <Words bold={isUnits} color={isAdded ? tints.orange.ink : undefined}>
                  {hasComma ? `${digit},` : digit}
                </Words>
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
  table: { flexGrow: 1, borderTopWidth: 1, borderLeftWidth: 1, borderColor: palette.teal },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: palette.teal },
  heading: { backgroundColor: tints.teal.ground },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 6,
    borderRightWidth: 1,
    borderColor: palette.line,
  },
  lastOfGroup: { borderColor: palette.teal },
  units: { backgroundColor: tints.orange.ground },
});
