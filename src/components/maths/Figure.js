import { use, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { strings } from '../../strings';
import { radius } from '../../styles/theme';
import { Touch } from '../ui/Touch';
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
      </Touch>
      {isEnlarged && <FigureZoom figure={figure} onClose={() => setEnlarged(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignSelf: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  image: { width: '100%', height: 'auto' },
});
