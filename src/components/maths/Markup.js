import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseMarkup } from '../../domain/text/markup';
import { MarkupBlock } from './MarkupBlock';

/** French text in the course's markup. Formulas and figures come from `MathsSource`. Also takes `size`, `color`, `bold`. */
export const Markup = memo(function Markup({ text, ...look }) {
  return (
    <View lang="fr" style={styles.blocks}>
      {parseMarkup(text).map((block, index) => (
        <MarkupBlock key={index} block={block} {...look} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  blocks: { gap: 8 },
});
