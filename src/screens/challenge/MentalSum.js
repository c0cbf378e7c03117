import { StyleSheet, View } from 'react-native';
import { Words } from '../../components/ui/Words';
import { writePart } from '../../domain/challenge/questions';
import { palette } from '../../styles/theme';

const SAID = { '−': ' moins ', '×': ' fois ', '/': ' sur ', '^': ' puissance ', '\n': '. ', '?': 'combien ?' };

const figure = (text, key, size = 'title', style) => (
  <Words key={key} bold centred size={size} style={style}>
    {text}
  </Words>
);

function drawPart(part, key) {
  if (part === '\n') return <View key={key} style={styles.lineBreak} />;
  if (typeof part === 'string') return figure(part.replace(/^ | $/g, '\u00a0'), key);
  return part.base ? (
    <View key={key} style={styles.power}>
      {figure(part.base, 'base')}
      {figure(part.exponent, 'exponent', 'small')}
    </View>
  ) : (
    <View key={key}>
      {figure(part.over, 'over', 'title', styles.numerator)}
      {figure(part.under, 'under')}
    </View>
  );
}

/** A challenge question. Its few shapes are set with plain text, so that the challenge starts without MathJax. */
export function MentalSum({ parts }) {
  const spoken = parts
    .map(writePart)
    .join('')
    .replace(/[−×/^\n?]/g, (sign) => SAID[sign]);
  return (
    <View accessible role="img" lang="fr" aria-label={spoken} aria-live="polite" testID="mental-sum" style={styles.sum}>
      {parts.map(drawPart)}
    </View>
  );
}

const styles = StyleSheet.create({
  sum: {
    minHeight: 66,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
  },
  lineBreak: { width: '100%' },
  power: { flexDirection: 'row', alignItems: 'flex-start' },
  numerator: { paddingHorizontal: 4, borderBottomWidth: 2, borderColor: palette.ink },
});
