import { palette } from '../../styles/palette.js';
import { box, oval } from './brush.js';

const SHELL = '#14A394';
const SHADE = palette.teal;
const SHINE = '#8CE0D5';
const VISOR = '#07323A';
const GLOW = '#C9FFF6';
const AMBER = palette.amber;
const AMBER_SHADE = '#E59A00';

function lens(brush, width, top, low) {
  const edge = (from, rise) => `C${from} ${rise * 1.33} ${-from} ${rise * 1.33} ${-from} 0`;
  const shape = `M${-width} 0${edge(-width, -top)}${edge(width, low)}Z`;
  brush.fill(shape, GLOW);
  brush.stroke(shape, GLOW, 2);
}

function drawFace(brush, pose) {
  for (const [side, x] of [
    ['left', -11.5],
    ['right', 11.5],
  ]) {
    brush.at({ x: x + pose.gazeX, y: -23.5 + pose.gazeY }, () => {
      lens(brush, pose.eyeWidth - 0.6, pose[`${side}Top`] - 0.6, pose[`${side}Low`] - 0.6);
      brush.at({ y: -8.4 - pose[`${side}BrowRise`], turn: pose[`${side}BrowTurn`] }, () =>
        brush.stroke('M-4 0.4Q0 -1 4 0.4', GLOW, 1.7, pose.brows),
      );
    });
    brush.fill(oval(x * 1.62, -15.5, 3.4, 2.1), '#FF9E80', pose.cheeks * 0.85);
  }
  brush.at({ x: pose.mouthX, y: -14.5, turn: pose.mouthTurn }, () =>
    lens(brush, pose.mouthWidth, pose.mouthTop, pose.mouthLow),
  );
}

function drawAntenna(brush, pose) {
  const tip = { x: pose.antenna, y: -56 + Math.abs(pose.antenna) / 4 };
  brush.stroke(`M0 -44Q0 -52 ${tip.x} ${tip.y}`, SHADE, 3);
  brush.at(tip, () => {
    const light = `rgb(${[pose.red, pose.green, pose.blue].map(Math.round).join(', ')})`;
    brush.stroke('M-9 -1l-3.5 -1M9 -1l3.5 -1M-6.5 -6.5l-2 -2M6.5 -6.5l2 -2', AMBER_SHADE, 1.9, pose.rays);
    brush.fill(oval(0, 0, pose.bulb), light);
    brush.fill(oval(-1.5, -1.6, 1.4), palette.white, 0.85);
  });
}

// The head turns about the neck, which is its origin.
function drawHead(brush, pose) {
  drawAntenna(brush, pose);
  brush.fill(box(-38, -32, 76, 18, 6), AMBER);
  brush.fill(box(-33, -47, 66, 48, 21), SHADE);
  brush.fill(box(-33, -47, 66, 45, 21), SHELL);
  brush.stroke('M-22 -41.5Q-17 -44 -10 -44', SHINE, 2);
  brush.fill(box(-26.5, -39.5, 53, 34, 15), VISOR);
  drawFace(brush, pose);
}

function drawArm(brush, shoulderX, x, y, pointer) {
  const elbowX = (shoulderX + x) / 2 + (Math.abs(x - 50) < 22 ? Math.sign(shoulderX - 50) * 14 : 0);
  brush.stroke(`M${shoulderX} 76Q${elbowX} ${Math.max(y, 79)} ${x} ${y}`, SHADE, 5);
  brush.stroke(`M${x} ${y}l${9 * pointer} ${-24 * pointer}`, VISOR, 2, pointer);
  brush.fill(oval(x, y + 0.5, 5.2), AMBER_SHADE);
  brush.fill(oval(x, y - 0.2, 4.8), AMBER);
}

const CONFETTI = [
  ['M10 22l4 4', '#EC407A'],
  ['M23 8l1.5 5.5', '#42A5F5'],
  ['M78 7l-3 5', AMBER],
  ['M91 20l-5 3', '#66BB6A'],
  ['M7 35h0.1', AMBER],
  ['M94 35h0.1', '#AB47BC'],
  ['M36 5h0.1', '#66BB6A'],
];

function drawSigns(brush, pose) {
  const badge = (shown, color, sign, shape = oval(0, 0, 10)) => {
    if (shown <= 0) return;
    brush.at({ x: 87, y: 14, scale: shown }, () => {
      brush.fill(shape, color);
      brush.stroke(shape, color, 3);
      brush.stroke(sign, palette.white, 2.8);
    });
  };
  badge(pose.question, '#1E78D2', 'M-3.6 -3C-3.6 -7.5 4 -7.5 4 -3C4 0 0 -0.5 0 2.2M0 6.4v0.1');
  badge(pose.tick, palette.right, 'M-5 0.5l3.5 3.8l6.5 -8');
  badge(pose.again, '#E8710A', 'M4.8 2.4A5.4 5.4 0 1 1 4 -3.4M5.2 -6.4v4h-4');
  badge(pose.alert, '#E65100', 'M0 -3.5v5.5M0 6.4v0.1', 'M0 -10L10.5 9H-10.5Z');
  brush.stroke('M93 50q3.5 2 4.5 6M91.5 45.5q4 1 6.5 4', AMBER_SHADE, 1.6, pose.waves);
  for (const [data, color] of CONFETTI) brush.stroke(data, color, 3.6, pose.confetti);
}

/** Théo in a pose, in a square of side 100. */
export function drawRobot(brush, pose) {
  brush.fill(oval(50, 96.5, 15 - pose.lift, 2.4), VISOR, 0.14);
  brush.at({ y: -pose.lift }, () => {
    brush.fill(box(34, 64, 32, 29, 13), SHADE);
    brush.fill(box(34, 64, 32, 26.5, 13), SHELL);
    brush.fill(oval(50, 79.5, 6.4), palette.white);
    brush.stroke('M46.8 79.5h6.4M50 76.3v6.4', AMBER_SHADE, 2.1);
    brush.at({ x: 50, y: 68, turn: pose.tilt }, () => drawHead(brush, pose));
    drawArm(brush, 36, pose.leftX, pose.leftY, 0);
    drawArm(brush, 64, pose.rightX, pose.rightY, pose.pointer);
  });
  drawSigns(brush, pose);
}
