import { clipPath } from '../core/boxes.js';
import { add, arcPoints, distance, heading, polar } from '../core/geometry.js';
import { range } from '../core/numbers.js';
import { checked, finite } from '../core/options.js';
import { equalTicks, labelEnd, labelInside, labelStroke } from './annotate.js';
import { readStyle } from './scene.js';

function paintProtractor({ canvas, px }, center, r, turn) {
  const size = distance(px(center), px(polar(center, r, 0)));
  const at = (inset, degrees) => px(polar(center, r * (1 - inset / size), degrees + turn));
  const faint = { color: 'grey', width: 0.8, weight: 0 };
  canvas.shape(arcPoints(center, r, turn, turn + 180).map(px), { ...faint, width: 1, fill: 'blue', opacity: 0.1 });
  canvas.stroke(arcPoints(center, r * (1 - 46 / size), turn, turn + 180).map(px), faint);
  canvas.stroke([px(center), at(size - 8, 90)], faint);
  for (const degrees of range(0, 180, size > 110 ? 1 : 5)) {
    const length = degrees % 10 === 0 ? 10 : degrees % 5 === 0 ? 7 : 4;
    canvas.stroke([at(0, degrees), at(length, degrees)], { ...faint, width: degrees % 5 ? 0.5 : 0.9 });
  }
  for (const degrees of range(0, 180, size > 110 ? 10 : 30)) {
    // The numbers at both ends are lifted off the base, where a side of the angle lies.
    const lifted = degrees + (degrees === 0 ? 2.6 : degrees === 180 ? -2.6 : 0);
    canvas.text(at(19, lifted), 180 - degrees, { size: 9.5 });
    if (degrees % 30 === 0) canvas.text(at(36, lifted), degrees, { size: 9.5, color: 'blue' });
    else canvas.stroke([at(43, degrees), at(46, degrees)], faint);
  }
}

export function roundMethods(scene) {
  const radiusOf = (center, r) => (typeof r === 'number' ? finite(r, 'radius') : distance(center, scene.flat(r)));

  function closedCurve(points, style) {
    scene.metric = true;
    scene.outlines.push(points);
    scene.add(points, (view) => {
      view.canvas.shape(points.map(view.px), style);
      labelStroke(view, points.map(view.px), style, { best: 0.125, pull: 8 });
    });
  }

  function openArc(points, style) {
    scene.metric = true;
    scene.add(points, (view) => {
      const line = points.map(view.px);
      if (style.fill) view.canvas.fill(line, style.fill);
      view.canvas[style.arrow ? 'arrow' : 'stroke'](line, style);
      equalTicks(view.canvas, line, style.ticks ?? 0, style.color);
      labelStroke(view, line, style);
    });
  }

  return {
    circle(point, r, style) {
      const center = scene.flat(point);
      scene.centers.push(center);
      closedCurve(arcPoints(center, radiusOf(center, r), 0, 360), readStyle(style, 'fill stroke', 'circle'));
    },

    ellipse(point, rx, ry, style) {
      const points = arcPoints([0, 0], 1, 0, 360).map(([x, y]) => add(scene.flat(point), [x * rx, y * ry]));
      closedCurve(points, readStyle(style, 'fill stroke', 'ellipse'));
    },

    arc(point, r, from, to, given) {
      const [center, style] = [scene.flat(point), readStyle(given, 'arrow fill ticks', 'arc')];
      const end = to < from && !style.arrow ? to + 360 : to;
      openArc(arcPoints(center, radiusOf(center, r), finite(from, 'arc'), finite(end, 'arc')), style);
    },

    compass(point, through, style) {
      const [center, target] = [scene.flat(point), scene.flat(through)];
      const middle = heading(center, target);
      const points = arcPoints(center, distance(center, target), middle - 13, middle + 13);
      openArc(points, { color: 'grey', thin: true, ...readStyle(style, '', 'compass') });
    },

    sector(point, r, from, to, given) {
      const [center, style] = [scene.flat(point), readStyle(given, 'fill stroke', 'sector')];
      const [radius, end] = [radiusOf(center, r), to < from ? to + 360 : to];
      const outline = [center, ...arcPoints(center, radius, finite(from, 'sector'), finite(end, 'sector'))];
      closedCurve(outline, { ...style, label: undefined });
      scene.add([], (view) => labelInside(view, view.px(polar(center, radius * 0.62, (from + end) / 2)), style));
    },

    protractor(point, r, style) {
      const { rotate = 0 } = checked(style, 'rotate', 'protractor');
      const center = scene.flat(point);
      scene.add(arcPoints(center, r, rotate, rotate + 180), (view) => paintProtractor(view, center, r, rotate));
    },

    curve(position, given) {
      const { from = 0, to = 1, ...style } = readStyle(given, 'from to fill arrow', 'curve');
      const points = range(0, 240).map((i) => scene.flat(position(from + ((to - from) * i) / 240)));
      scene.add(points, (view) => {
        const runs = clipPath(points.map(view.px), view.frame);
        if (style.fill) view.canvas.fill(runs.flat(), style.fill);
        runs.forEach((run) => view.canvas[style.arrow ? 'arrow' : 'stroke'](run, style));
        if (runs.length) labelEnd(view, runs.at(-1), style);
      });
    },
  };
}
