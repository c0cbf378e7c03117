import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { version } from '@shopify/react-native-skia/package.json';
import { useLayoutEffect, useRef } from 'react';
import { createBrush } from './brush';

let Skia;

/**
 * Shows what `draw(brush)` paints. Skia draws in software here: pictures this small gain nothing from WebGL, whose
 * contexts are slow to make, limited to sixteen, and missing on some school computers.
 */
export function SkiaPicture({ width, height, draw }) {
  const element = useRef(null);
  const scale = window.devicePixelRatio;

  useLayoutEffect(() => {
    const surface = new JsiSkSurface(globalThis.CanvasKit, globalThis.CanvasKit.MakeSWCanvasSurface(element.current));
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    const brush = createBrush(Skia, canvas);
    brush.at({ scale }, () => draw(brush));
    surface.flush();
    surface.ref.dispose();
  }, [draw, scale, width, height]);

  return (
    <canvas
      ref={element}
      width={Math.ceil(width * scale)}
      height={Math.ceil(height * scale)}
      style={{ width, height }}
    />
  );
}

export async function loadSkia() {
  await LoadSkiaWeb({ locateFile: (file) => `/skia/${version}/${file}` });
  Skia = JsiSkApi(globalThis.CanvasKit);
}
