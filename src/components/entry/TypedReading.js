import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseTyped, toLatex } from '../../domain/typed';
import { useLiveMaths } from '../../hooks/useLiveMaths';
import { afterPaint } from '../../services/frames';
import { entryStrings } from '../../strings/entry';
import { palette, row, TARGET } from '../../styles/theme';
import { FlowLine } from '../maths/FlowLine';
import { MathsSource } from '../maths/MathsSource';
import { Words } from '../ui/Words';

const Formula = memo(function Formula({ text, options }) {
  const maths = useLiveMaths();
  const { tree } = parseTyped(text, { ...options, isDraft: true });
  if (!tree || !maths) return null;
  return (
    <MathsSource value={maths}>
      <Words size="small" color={palette.muted}>
        {entryStrings.reading}
      </Words>
      <View lang="fr" style={styles.formula}>
        <FlowLine size="body" spans={[{ kind: 'formula', value: toLatex(tree) }]} />
      </View>
    </MathsSource>
  );
});

/** `text` typeset as `parseTyped` reads it with `options`. It follows by one frame, so that the key shows first. */
export function TypedReading({ text, options }) {
  const [shown, setShown] = useState(text);
  useEffect(() => afterPaint(() => setShown(text)), [text]);
  return (
    <View testID="typed-reading" style={styles.reading}>
      <Formula text={shown} options={options} />
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { ...row, minHeight: TARGET },
  formula: { flex: 1 },
});
