import { Canvas, createPicture, Picture, Skia } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { createBrush } from './brush';

/** Shows what `draw(brush)` paints. */
export function SkiaPicture({ width, height, draw }) {
  const picture = useMemo(
    () => createPicture((canvas) => draw(createBrush(Skia, canvas)), { width, height }),
    [draw, width, height],
  );
  return (
    <Canvas style={{ width, height }}>
      <Picture picture={picture} />
    </Canvas>
  );
}

export const loadSkia = async () => {};
