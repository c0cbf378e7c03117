import { Canvas, createPicture, Picture, Skia } from '@shopify/react-native-skia';
import { createBrush } from './brush';

/** Shows what `draw(brush)` paints. */
export function SkiaPicture({ width, height, draw }) {
  const picture = createPicture((canvas) => draw(createBrush(Skia, canvas)), { width, height });
  return (
    <Canvas style={{ width, height }}>
      <Picture picture={picture} />
    </Canvas>
  );
}

export const loadSkia = async () => {};
