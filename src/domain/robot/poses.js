// Théo lives in a square of side 100. A pose is only numbers, so that any two can be blended.
// Eyes and mouth are lenses: `Top` and `Low` say how far their upper edge rises and their lower edge sinks.
// prettier-ignore
const REST = {
  tilt: 0, lift: 0, gazeX: 0, gazeY: 0, eyeWidth: 4,
  leftTop: 5.2, leftLow: 5.2, rightTop: 5.2, rightLow: 5.2,
  brows: 0, leftBrowTurn: 0, rightBrowTurn: 0, leftBrowRise: 0, rightBrowRise: 0, cheeks: 0,
  mouthX: 0, mouthTurn: 0, mouthWidth: 6, mouthTop: -2, mouthLow: 3,
  leftX: 26, leftY: 87, rightX: 74, rightY: 87, pointer: 0,
  antenna: 0, bulb: 4.6, red: 255, green: 193, blue: 7,
  waves: 0, rays: 0, question: 0, tick: 0, again: 0, alert: 0, confetti: 0,
};

// prettier-ignore
export const POSES = {
  greeting: { ...REST, tilt: -6, rightTop: 3, rightLow: -2, cheeks: 1, mouthWidth: 7, mouthTop: -0.5, mouthLow: 5, rightX: 89, rightY: 60, antenna: -5, waves: 1 },
  explaining: { ...REST, tilt: 3, gazeX: 1.5, mouthWidth: 4.5, mouthTop: 0, mouthLow: 4, leftX: 20, leftY: 80, rightX: 86, rightY: 75, pointer: 1, bulb: 5.6, rays: 1 },
  thinking: { ...REST, tilt: 8, gazeX: 3.5, gazeY: -1.5, eyeWidth: 3.5, leftTop: 2.2, leftLow: 3.6, rightTop: 4.4, rightLow: 4.4, brows: 1, leftBrowRise: -2.5, rightBrowRise: 0.5, rightBrowTurn: 12, mouthX: 4, mouthTurn: -14, mouthWidth: 3.6, mouthTop: 0, mouthLow: 0, leftX: 44, leftY: 70, antenna: -9, red: 100, green: 181, blue: 246, question: 1 },
  right: { ...REST, tilt: -3, eyeWidth: 5, leftTop: 5, leftLow: -3.4, rightTop: 5, rightLow: -3.4, gazeY: 1.5, cheeks: 1, mouthWidth: 8, mouthTop: 0, mouthLow: 5.5, leftX: 14, leftY: 74, rightX: 70, rightY: 84, antenna: -2, red: 102, green: 210, blue: 110, tick: 1 },
  wrong: { ...REST, tilt: -9, leftTop: 4.2, leftLow: 4.2, rightTop: 4.2, rightLow: 4.2, gazeY: 0.8, brows: 1, leftBrowTurn: -14, rightBrowTurn: 14, mouthWidth: 5, mouthTop: -2, mouthLow: 2.2, leftX: 42, leftY: 81, rightX: 87, rightY: 80, antenna: -11, red: 255, green: 160, blue: 110, again: 1 },
  warning: { ...REST, eyeWidth: 5.2, leftTop: 5.6, leftLow: 5.6, rightTop: 5.6, rightLow: 5.6, gazeY: 0.5, brows: 1, leftBrowRise: 0.8, rightBrowRise: 0.8, mouthWidth: 2.2, mouthTop: 1.4, mouthLow: 3.2, leftX: 10, leftY: 64, rightX: 90, rightY: 64, bulb: 6, red: 255, green: 112, blue: 40, alert: 1 },
  celebrating: { ...REST, lift: 2, tilt: 4, eyeWidth: 5.4, leftTop: 6, leftLow: -4.2, rightTop: 6, rightLow: -4.2, gazeY: 0.5, cheeks: 1, mouthWidth: 8.5, mouthTop: 1.2, mouthLow: 7, leftX: 7, leftY: 52, rightX: 93, rightY: 54, antenna: 5, bulb: 5.4, red: 255, green: 128, blue: 190, confetti: 1 },
};

export const MOODS = Object.keys(POSES);

export const TRANSITION_MS = 320;
export const BLINK_MS = 170;

/** The pose `elapsed` milliseconds into a change, with a small hop on the way. */
export function blendPoses(from, to, elapsed) {
  if (elapsed >= TRANSITION_MS) return to;
  const share = 1 - (1 - elapsed / TRANSITION_MS) ** 3;
  const pose = Object.fromEntries(Object.keys(to).map((key) => [key, from[key] + (to[key] - from[key]) * share]));
  return { ...pose, lift: pose.lift + 2 * Math.sin(Math.PI * share) };
}

export function blinking(pose, elapsed) {
  if (elapsed >= BLINK_MS) return pose;
  const open = Math.abs(1 - (2 * elapsed) / BLINK_MS);
  const lids = ['leftTop', 'leftLow', 'rightTop', 'rightLow'].map((key) => [key, pose[key] * open]);
  return { ...pose, ...Object.fromEntries(lids) };
}

/** Two waves of unrelated periods make the mouth's rhythm uneven, like syllables. */
export function talking(pose, elapsed) {
  const open = Math.abs(Math.sin(elapsed / 75)) * (0.7 + 0.3 * Math.sin(elapsed / 210));
  return { ...pose, mouthTurn: 0, mouthWidth: 6 - 1.5 * open, mouthTop: 2.2 * open - 1, mouthLow: 1.5 + 4.5 * open };
}
