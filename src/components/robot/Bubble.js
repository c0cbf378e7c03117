import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BUBBLE, drawBubble } from './drawBubble';
import { SkiaLayer } from './SkiaLayer';

/**
 * The words are real text over the drawing. Plain views of the same shape lie under it, so the words never wait for
 * Skia, and stills need no canvas. Without `tailX`, the tail is in the middle.
 */
export function Bubble({ tint, tailX, live, children }) {
  const [size, setSize] = useState(null);
  const draw = useCallback(
    (brush) => drawBubble(brush, { ...size, tailX: tailX ?? size.width / 2, tint }),
    [size, tailX, tint],
  );
  const colours = { backgroundColor: tint.ground, borderColor: tint.edge };
  return (
    <View style={styles.bubble} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <View style={[styles.ground, colours]} />
      <View style={[styles.tail, colours, { left: tailX ?? '50%' }]} />
      <SkiaLayer wanted={live && size?.width > 0}>
        {({ SkiaPicture }) => (
          <View aria-hidden style={styles.drawing}>
            <SkiaPicture width={size.width} height={size.height} draw={draw} />
          </View>
        )}
      </SkiaLayer>
      <View style={styles.words}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { alignSelf: 'stretch' },
  ground: { ...StyleSheet.absoluteFillObject, top: BUBBLE.tail, borderRadius: BUBBLE.radius, borderWidth: BUBBLE.edge },
  tail: {
    position: 'absolute',
    top: BUBBLE.tail - 4,
    width: 9,
    height: 9,
    marginLeft: -4.5,
    borderTopWidth: BUBBLE.edge,
    borderLeftWidth: BUBBLE.edge,
    transform: [{ rotate: '45deg' }],
  },
  drawing: { ...StyleSheet.absoluteFillObject, overflow: 'hidden' },
  words: { marginTop: BUBBLE.tail, padding: 12, gap: 10 },
});
