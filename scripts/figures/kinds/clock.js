import { Canvas } from '../core/canvas.js';
import { kind } from '../core/figure.js';
import { arcPoints, polar } from '../core/geometry.js';
import { range } from '../core/numbers.js';
import { checked } from '../core/options.js';

export const clock = kind((room, options) => {
  const { time, hands = Boolean(time), minutes } = checked(options, 'time hands minutes', 'clock');
  const radius = Math.min(88, Math.min(room.width, room.height) / 2 - (minutes ? 26 : 6));
  const at = (r, turns) => polar([0, 0], r, 360 * turns - 90);
  const size = Math.max(10, Math.round(radius / 5.6));
  const canvas = new Canvas();
  canvas.shape(arcPoints([0, 0], radius, 0, 360), { color: 'teal', width: 3, fill: 'teal', opacity: 0.06 });
  for (const minute of range(1, 60)) {
    const isHour = minute % 5 === 0;
    canvas.stroke([at(radius - 2, minute / 60), at(radius * (isHour ? 0.89 : 0.93), minute / 60)], {
      width: isHour ? 1.7 : 0.8,
    });
    if (isHour) canvas.text(at(radius * 0.75, minute / 60), minute / 5, { size });
    if (isHour && minutes) canvas.text(at(radius + 13, minute / 60), minute % 60, { size: 12, color: 'blue' });
  }
  if (hands) {
    const [, hour, minute] =
      String(time)
        .match(/^(\d{1,2})\s*[:h]\s*(\d{0,2})$/)
        ?.map(Number) ?? [];
    if (hour === undefined) throw new Error(`clock: write the time as "10:05", not "${time}"`);
    canvas.stroke([[0, 0], at(radius * 0.4, (hour + minute / 60) / 12)], {
      width: radius / 17,
      color: 'orange',
      weight: 0,
    });
    // The minute hand stops short of the widest numerals, 10 and 11.
    canvas.stroke([[0, 0], at(radius * 0.59, minute / 60)], { width: radius / 28, color: 'blue', weight: 0 });
  }
  canvas.dot([0, 0], 'ink', { radius: radius / 22 });
  return canvas.finish();
});
