import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

export const SKETCH_WIDTH = 300;

/** A drawing `SKETCH_WIDTH` across in its own units, scaled to the column. */
export function Sketch({ height, children }) {
  return (
    <View aria-hidden style={styles.frame}>
      {/* On one view, a phone would apply the ratio before the greatest width. */}
      <View style={{ aspectRatio: SKETCH_WIDTH / height, width: '100%' }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${SKETCH_WIDTH} ${height}`}>
          {children}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 380, alignSelf: 'center' },
});
