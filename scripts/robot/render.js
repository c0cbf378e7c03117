// Draws Théo's stills, the app's icon and splash, and the sheet of expressions, with the app's own Skia code.
import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { createBrush } from '../../src/components/robot/brush.js';
import { drawRobot } from '../../src/components/robot/drawRobot.js';
import { MOODS, POSES } from '../../src/domain/robot/poses.js';
import { palette } from '../../src/styles/palette.js';
import { ROOT } from '../course/paths.js';

const require = createRequire(import.meta.url);
const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
const Skia = JsiSkApi(await require('canvaskit-wasm/bin/full/canvaskit')());

/** The moods side by side, each in a square of `side` pixels that he fills by `share`. */
async function render(file, moods, side, { share = 1, ground } = {}) {
  const surface = Skia.Surface.Make(side * moods.length, side);
  const brush = createBrush(Skia, surface.getCanvas());
  surface.getCanvas().clear(Skia.Color('transparent'));
  const margin = (side * (1 - share)) / 2;
  moods.forEach((mood, index) =>
    brush.at({ x: index * side + margin, y: margin, scale: (side * share) / 100 }, () => drawRobot(brush, POSES[mood])),
  );
  const image = sharp(surface.makeImageSnapshot().encodeToBytes());
  mkdirSync(dirname(join(ROOT, file)), { recursive: true });
  await (ground ? image.flatten({ background: ground }) : image).png({ palette: !ground }).toFile(join(ROOT, file));
}

for (const mood of MOODS) await render(`assets/robot/${mood}.png`, [mood], 288);
await render('assets/icon.png', ['greeting'], 1024, { share: 0.8, ground: palette.homePage });
await render('assets/adaptive-icon.png', ['greeting'], 1024, { share: 0.52 });
await render('assets/splash.png', ['greeting'], 600, { share: 0.64 });
await render('docs/images/robot.png', MOODS, 200, { share: 0.9, ground: palette.white });
