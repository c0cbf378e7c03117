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

// A new Canvas paints some frames after it mounts, and does not say when.
SkiaPicture.firstPaintMs = 150;

export const loadSkia = async () => {};
