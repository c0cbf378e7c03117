import { StyleSheet, View } from 'react-native';
import { SideScroll } from '../../../components/ui/SideScroll';
import { Words } from '../../../components/ui/Words';
import { palette } from '../../../styles/theme';

export function Ladder({ rungs }) {
  const column = (side) => rungs.map((rung) => rung[side]).join('\n');
  return (
    <SideScroll contentContainerStyle={styles.ladder}>
      <Words size="prose" style={styles.quotients}>
        {column(0)}
      </Words>
      <View style={styles.upright} />
      <Words bold size="prose" color={palette.teal}>
        {column(1)}
      </Words>
    </SideScroll>
  );
}

const styles = StyleSheet.create({
  ladder: { flexGrow: 1, justifyContent: 'center', gap: 12 },
  quotients: { textAlign: 'right' },
  upright: { width: 2, backgroundColor: palette.ink },
});
