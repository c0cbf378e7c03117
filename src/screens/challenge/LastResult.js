import { StyleSheet, View } from 'react-native';
import { Robot } from '../../components/robot/Robot';
import { Words } from '../../components/ui/Words';
import { row } from '../../styles/theme';
import { lastVerdict } from './lastVerdict';

/** Théo's word on the question before, while the next one already runs. */
export function LastResult({ run, children }) {
  const { mood, color, text } = lastVerdict(run);
  return (
    <View style={row}>
      <Robot mood={mood} />
      <View style={styles.words}>
        <Words occasion={run.results.length} bold role="alert" color={color}>
          {text}
        </Words>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 4 },
});
