import { use, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { strings } from '../../strings';
import { radius, row, tints } from '../../styles/theme';
import { Glyph } from '../ui/Glyph';
import { Touch } from '../ui/Touch';
import { Words } from '../ui/Words';
import { FigureZoom } from './FigureZoom';
import { MathsSource } from './MathsSource';

/** A figure of the chapter, which enlarges on a tap. */
export function Figure({ name }) {
  const figure = use(MathsSource).figure(name);
  const [isEnlarged, setEnlarged] = useState(false);
  return (
    <>
      <Touch
        aria-label={`${figure.alt} ${strings.figure.enlarge}`}
        onPress={() => setEnlarged(true)}
        style={[styles.frame, { maxWidth: figure.width * 1.25 }]}
      >
        <Image
          source={figure.image}
          resizeMode="contain"
          style={[styles.image, { aspectRatio: figure.width / figure.height }]}
        />
        <View style={styles.cue}>
          <Glyph name="expand-outline" size={14} color={tints.teal.ink} />
          <Words size="tiny" color={tints.teal.ink}>
            {strings.figure.cue}
          </Words>
        </View>
      </Touch>
      {isEnlarged && <FigureZoom figure={figure} onClose={() => setEnlarged(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', alignSelf: 'center', justifyContent: 'center' },
  image: { width: '100%', height: 'auto', borderRadius: radius.control },
  cue: { ...row, gap: 4, alignSelf: 'flex-end' },
});
