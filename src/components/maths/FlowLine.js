import { use } from 'react';
import { Platform, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { readChunk } from '../../domain/maths/chunkPath';
import { flowUnits } from '../../domain/text/flow';
import { speakSpans } from '../../domain/text/spokenText';
import { column, faces, palette, tints, typeSizes } from '../../styles/theme';
import { SideScroll } from '../ui/SideScroll';
import { FormulaChunk } from './FormulaChunk';
import { MathsSource } from './MathsSource';

// Computer Modern looks smaller than Nunito at the same size.
const FORMULA_SCALE = 1.1;
// What cards, bubbles and step numbers take from the column at most. A formula wider than the rest may have to scroll.
const MARGINS = 130;
const WORD = /[a-zà-ÿ]{2}/i;

const widthOf = (parts, em) =>
  parts.reduce(
    (sum, { chunk, value }) => sum + (chunk ? (readChunk(chunk).width * em) / 1000 : value.length * em * 0.5),
    0,
  );

/** One line of markup: words and formulas that wrap together. */
export function FlowLine({ spans, size = 'prose', color = palette.ink, bold, centred }) {
  const source = use(MathsSource);
  const { fontScale, width } = useWindowDimensions();
  const em = typeSizes[size].fontSize * fontScale * FORMULA_SCALE;
  const textStyle = (part) => [
    styles[size],
    styles[part.kind],
    (bold || part.bold) && styles.bold,
    color !== palette.ink && { color },
    part.style,
  ];

  const draw = (part, key) =>
    part.chunk ? (
      <FormulaChunk key={key} {...part} em={em} color={color} />
    ) : (
      <Text key={key} style={textStyle(part)}>
        {part.value}
      </Text>
    );

  if (!spans.some(({ kind }) => kind === 'formula')) {
    return <Text style={[styles[size], centred && styles.centredText]}>{spans.map(draw)}</Text>;
  }

  const alwaysFits = Math.min(width, column.maxWidth) - MARGINS;

  function drawUnit({ parts, spaceAfter }, key) {
    const [first] = parts;
    const space = spaceAfter ? { marginRight: em / 4 } : undefined;
    if (widthOf(parts, em) <= alwaysFits || (parts.length === 1 && !first.chunk)) {
      return parts.length === 1 ? (
        draw({ ...first, style: space }, key)
      ) : (
        <View key={key} style={[styles.unit, space]}>
          {parts.map(draw)}
        </View>
      );
    }
    // Only a formula and its punctuation scroll. Words that touch it would rather go to the next line.
    if (parts.some(({ value }) => WORD.test(value ?? ''))) {
      return parts.map((part, at) => drawUnit({ parts: [part], spaceAfter: spaceAfter && part === parts.at(-1) }, at));
    }
    return (
      <SideScroll key={key} color={color} style={space} contentContainerStyle={styles.unit}>
        {parts.map(draw)}
      </SideScroll>
    );
  }

  // A phone's screen reader would stop on each word box, so the line speaks as one. A browser's reads on by itself.
  const spoken = Platform.OS !== 'web' && {
    accessible: true,
    accessibilityLanguage: 'fr',
    'aria-label': speakSpans(spans, (latex) => source.formula(latex).spoken),
  };
  return (
    <View style={[styles.line, { minHeight: typeSizes[size].lineHeight }, centred && styles.centred]} {...spoken}>
      {flowUnits(spans, source.formula).map(drawUnit)}
    </View>
  );
}

const styles = StyleSheet.create({
  ...typeSizes,
  text: { fontFamily: faces.regular, color: palette.ink, maxWidth: '100%' },
  bold: { fontFamily: faces.bold },
  code: { fontFamily: faces.code, fontSize: typeSizes.small.fontSize, color: tints.purple.ink, maxWidth: '100%' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', alignContent: 'center' },
  centred: { justifyContent: 'center', rowGap: 4 },
  centredText: { textAlign: 'center' },
  unit: { flexDirection: 'row', alignItems: 'center' },
});
