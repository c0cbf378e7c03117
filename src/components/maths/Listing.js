import { StyleSheet, Text } from 'react-native';
import { faces, palette, radius, tints, typeSizes } from '../../styles/theme';
import { SideScroll } from '../ui/SideScroll';

const KEYWORD = /\b(def|return|for|in|while|if|elif|else|from|import|and|or|not|True|False)\b/;

export function Listing({ language, lines }) {
  const isOutput = language === 'output';
  const code = lines.join('\n');
  return (
    <SideScroll style={[styles.frame, isOutput && styles.console]} contentContainerStyle={styles.inside}>
      <Text testID="listing" style={[styles.code, isOutput && styles.printed]}>
        {(isOutput ? [code] : code.split(KEYWORD)).map((piece, index) =>
          index % 2 ? (
            <Text key={index} style={styles.keyword}>
              {piece}
            </Text>
          ) : (
            piece
          ),
        )}
      </Text>
    </SideScroll>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: tints.grey.ground, borderRadius: radius.control },
  console: { backgroundColor: palette.ink },
  inside: { padding: 10 },
  code: { ...typeSizes.small, fontFamily: faces.code, color: palette.ink },
  printed: { color: palette.white },
  keyword: { color: tints.purple.ink, fontWeight: 'bold' },
});
