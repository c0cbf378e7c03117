import {
  add,
  centroid,
  cross,
  distance,
  dot,
  minus,
  pairs,
  polar,
  radians,
  step,
  times,
  unit,
} from '../core/geometry.js';
import { spotsAround } from '../core/labels.js';
import { range } from '../core/numbers.js';
import { checked } from '../core/options.js';
import { isHidden, isOnSegment, polyhedronBody, revolutionBody, splitSegment } from './hidden.js';
import { readStyle } from './scene.js';

const ORIGIN = [0, 0, 0];
const UP = [0, 0, 1];
const HIDDEN = { dashed: true, width: 1.2 };
const TURN = range(0, 360, 2);

/** Splits a line into runs that are all seen or all hidden. */
function runsOf(points, isSeen) {
  const runs = [];
  pairs(points).forEach(([a, b], i) => {
    const seen = isSeen(i, centroid([a, b]));
    if (runs.at(-1)?.seen === seen) runs.at(-1).points.push(b);
    else runs.push({ seen, points: [a, b] });
  });
  return runs;
}

/** `camera` gives `gaze` (away from the viewer), `right` and `front`, in the author's frame. `used` gathers the families drawn. */
export function solidMethods(scene, pen, camera, used) {
  const flat = (points) => points.map(scene.project);
  const faces = (normal) => dot(normal, camera.gaze) < -1e-9;
  const lighting = (normal) => (unit(normal)[2] > 0.7 ? 0.12 : dot(unit(normal), camera.right) > 0.5 ? 0.34 : 0.22);
  const onCircle = (center, r, degrees) => {
    const [c, s] = polar([0, 0], r, degrees);
    return step(step(center, camera.right, c), camera.front, -s);
  };

  // These fill up as the author draws and are read when the scene is painted, so the order of calls does not matter.
  const [bodies, hiddenEdges, roundBases] = [[], [], []];
  const hides = (point) => isHidden(point, bodies, camera.gaze);

  const lineStyle = (seen, { color, thin, bold, dashed }) => ({ color, thin, bold, dashed, ...(seen ? {} : HIDDEN) });

  function edge(points, seen, style) {
    const line = flat(points);
    scene.add(line, ({ canvas, px }) => canvas.stroke(line.map(px), lineStyle(seen, style)));
  }

  function surface(points, fill, opacity) {
    const outline = flat(points);
    scene.outlines.push(outline);
    if (fill) scene.add([], ({ canvas, px }) => canvas.fill(outline.map(px), fill, opacity));
  }

  /** Draws a convex solid from faces that list indexes of vertices. */
  function polyhedron(vertices, faceList, style) {
    used.add('flat');
    const middle = centroid(vertices);
    const [edges, planes] = [new Map(), []];
    for (const face of faceList) {
      const points = face.map((i) => vertices[i]);
      const raw = pairs([...points, points[0]])
        .map(([a, b]) => cross(a, b))
        .reduce(add);
      const normal = dot(raw, minus(centroid(points), middle)) < 0 ? times(raw, -1) : raw;
      planes.push({ point: points[0], normal });
      if (faces(normal)) surface(points, style.fill, lighting(normal));
      for (const ends of pairs([...face, face[0]])) {
        const key = ends.toSorted().join();
        edges.set(key, { ends, seen: edges.get(key)?.seen || faces(normal) });
      }
    }
    bodies.push(polyhedronBody(vertices, planes));
    edges.forEach(({ ends, seen }) => {
      const points = ends.map((i) => vertices[i]);
      if (!seen) hiddenEdges.push(points);
      edge(points, seen, style);
    });
    if (style.names) pen.points(style.names, vertices);
    if (style.label) pen.text(middle, style.label);
    return vertices;
  }

  function prism(basePoints, rise, style) {
    const base = scene.list(basePoints);
    const [n, indexes] = [base.length, range(0, base.length - 1)];
    const top = base.map((point) => add(point, typeof rise === 'number' ? times(UP, rise) : rise));
    const sides = indexes.map((i) => [i, (i + 1) % n, n + ((i + 1) % n), n + i]);
    return polyhedron(
      [...base, ...top],
      [indexes, indexes.map((i) => i + n), ...sides],
      readStyle(style, 'fill names', 'prism'),
    );
  }

  function measure(a, b, label, style) {
    if (!label) return;
    pen.segment(a, b, { color: 'red', label, ...style });
    pen.point(a, { mark: 'dot', color: 'red' });
  }

  /** A solid that stands on the same circle covers the disc, and draws that circle itself with its far half dashed. */
  function topDisc(center, r, rim, style) {
    const outline = flat(rim);
    scene.outlines.push(outline);
    scene.add(outline, ({ canvas, px }) => {
      if (roundBases.some((base) => distance(base.center, center) + Math.abs(base.r - r) < 1e-6)) return;
      if (style.fill) canvas.fill(outline.map(px), style.fill, 0.12);
      canvas.stroke(outline.map(px), lineStyle(true, style));
    });
  }

  /** A cylinder or a cone, between a lower and an upper radius. */
  function revolution([lower, upper], height, style) {
    used.add('round');
    const centers = [scene.at(style.center ?? ORIGIN)];
    centers.push(step(centers[0], UP, height));
    const rims = [lower, upper].map((r, level) => TURN.map((degrees) => onCircle(centers[level], r, degrees)));
    const seen = pairs(TURN).map(([degrees]) => faces(step(onCircle(ORIGIN, height, degrees + 1), UP, lower - upper)));
    const first = seen.findIndex((value, i) => value && !seen.at(i - 1));
    const front = range(0, seen.filter(Boolean).length).map((i) => (Math.max(0, first) + i) % seen.length);
    surface([...front.map((i) => rims[0][i]), ...front.map((i) => rims[1][i]).reverse()], style.fill, 0.24);
    if (first >= 0) [front[0], front.at(-1)].forEach((i) => edge([rims[0][i], rims[1][i]], true, style));
    if (lower) runsOf(rims[0], (i) => seen[i]).forEach((run) => edge(run.points, run.seen, style));
    if (upper) topDisc(centers[1], upper, rims[1], style);
    if (lower) roundBases.push({ center: centers[0], r: lower });
    bodies.push(revolutionBody(centers[0], [lower, upper], height));
    const level = upper ? 1 : 0;
    measure(centers[level], rims[level][0], style.radius, { dashed: !upper, at: upper ? 'n' : 's' });
    if (style.height && lower === upper) pen.dimension(rims[0][0], rims[1][0], { label: style.height, offset: -16 });
    else if (style.height) {
      measure(centers[level], centers[1 - level], style.height, { dashed: true });
      if (style.radius) pen.rightAngle(centers[1 - level], centers[level], rims[level][0]);
    }
    if (style.names) pen.points(style.names, centers);
  }

  const ROUND_STYLE = 'fill center radius height names';

  return {
    prism,

    cuboid(width, depth, height, given) {
      const { origin = ORIGIN, ...style } = readStyle(given, 'fill names origin', 'cuboid');
      const start = step(scene.at(origin), camera.front, camera.front[0] * depth);
      const floor = [
        [0, 0],
        [width, 0],
        [width, depth],
        [0, depth],
      ];
      return prism(
        floor.map(([u, v]) => step(step(start, camera.right, u), camera.front, -v)),
        height,
        style,
      );
    },

    pyramid(basePoints, top, given) {
      const style = readStyle(given, 'fill names height', 'pyramid');
      const base = scene.list(basePoints);
      const tip = typeof top === 'number' ? step(centroid(base), UP, top) : scene.at(top);
      const indexes = range(0, base.length - 1);
      const vertices = polyhedron(
        [...base, tip],
        [indexes, ...indexes.map((i) => [i, (i + 1) % base.length, base.length])],
        style,
      );
      if (style.height) {
        const foot = [tip[0], tip[1], base[0][2]];
        measure(foot, tip, style.height, { dashed: true });
        pen.rightAngle(tip, foot, step(foot, camera.right, distance(base[0], base[1])));
      }
      return vertices;
    },

    cylinder: (r, height, style) => revolution([r, r], height, readStyle(style, ROUND_STYLE, 'cylinder')),
    cone: (r, height, style) =>
      revolution(style?.flip ? [0, r] : [r, 0], height, readStyle(style, `${ROUND_STYLE} flip`, 'cone')),

    section(points, given) {
      const style = readStyle(given, 'fill', 'section');
      const vertices = scene.list(points);
      pen.polygon(vertices, { fill: style.fill, color: style.color, label: style.label, stroke: false });
      scene.add([], ({ canvas, px }) =>
        pairs([...vertices, vertices[0]])
          .flatMap(([a, b]) => splitSegment(a, b, hides))
          .forEach(({ state: hidden, ends }) => canvas.stroke(flat(ends).map(px), lineStyle(!hidden, style))),
      );
    },

    disc(point, r, given) {
      used.add('round');
      const style = readStyle(given, 'fill hidden radius', 'disc');
      const center = scene.at(point);
      const rim = TURN.map((degrees) => onCircle(center, r, degrees));
      surface(rim, style.fill, 0.3);
      runsOf(rim, (i) => style.hidden === false || TURN[i] >= 180).forEach((run) => edge(run.points, run.seen, style));
      measure(center, rim[0], style.radius, { dashed: true });
    },

    sphere(r, given) {
      used.add('round');
      const style = readStyle(given, 'fill center radius parallels meridians axis half', 'sphere');
      const center = scene.at(style.center ?? ORIGIN);
      if (style.half) roundBases.push({ center, r });
      // Longitude 0 faces the viewer, turned a little to the left so that its meridian is not a straight line.
      const at = (latitude, longitude) =>
        onCircle(step(center, UP, r * Math.sin(radians(latitude))), r * Math.cos(radians(latitude)), longitude - 110);
      // A sphere keeps a round outline even in cavalier perspective, which would stretch it.
      const round = (point) => camera.unproject(center, camera.upright(minus(point, center)));
      const trace = (points, traceStyle) =>
        runsOf(points, (_, middle) => dot(minus(middle, center), camera.uprightGaze) < 0).forEach((run) =>
          edge(run.points.map(round), run.seen, traceStyle),
        );
      const outline = range(0, style.half ? 180 : 360, 2).map((degrees) =>
        camera.unproject(center, polar([0, 0], r, degrees)),
      );
      const nearRim = style.half ? range(-70, 110, 2).map((longitude) => round(at(0, longitude))) : [];
      surface([...outline, ...nearRim], style.fill);
      edge(outline, true, style);
      for (const latitude of style.parallels ?? [0]) {
        trace(
          TURN.map((degrees) => at(latitude, degrees + 110)),
          { color: style.color, thin: latitude !== 0 },
        );
      }
      for (const longitude of style.meridians ?? []) {
        trace(
          range(style.half ? 0 : -90, 90, 2).map((latitude) => at(latitude, longitude)),
          { color: style.color, thin: true },
        );
      }
      if (style.axis)
        edge(
          [-1.2, 1.2].map((k) => step(center, UP, k * r)),
          false,
          { color: 'grey' },
        );
      measure(center, step(center, camera.right, r), style.radius, { dashed: true, at: 'n' });
      return (latitude, longitude) => round(at(latitude, longitude));
    },

    cubes(rows, given) {
      used.add('flat');
      const { fill = 'teal', color, origin = ORIGIN } = readStyle(given, 'fill origin', 'cubes');
      const sides = [
        [
          0.28,
          [
            [0, 0, 0],
            [1, 0, 0],
            [1, 0, 1],
            [0, 0, 1],
          ],
        ],
        [
          0.12,
          [
            [0, 0, 1],
            [1, 0, 1],
            [1, 1, 1],
            [0, 1, 1],
          ],
        ],
        [
          0.48,
          [
            [1, 0, 0],
            [1, 1, 0],
            [1, 1, 1],
            [1, 0, 1],
          ],
        ],
      ];
      // Back to front, left to right and bottom to top, so that each cube covers those that it hides.
      const cells = rows.flatMap((row, i) =>
        row.flatMap((pile, x) => range(0, pile - 1).map((z) => [x, rows.length - 1 - i, z])),
      );
      const place = ([x, y, z]) => step(step(step(scene.at(origin), camera.right, x), camera.front, -y), UP, z);
      for (const cell of cells) {
        for (const [opacity, offsets] of sides) {
          const face = flat(offsets.map((offset) => place(add(cell, offset))));
          scene.outlines.push(face);
          scene.add(face, ({ canvas, px }) => {
            canvas.fill(face.map(px), 'white');
            if (fill !== 'white') canvas.fill(face.map(px), fill, opacity, 'stroke');
            canvas.stroke(face.map(px), { color, closed: true, width: 1.3 });
          });
        }
      }
    },

    axes(x, y, z, given) {
      used.add('flat');
      const {
        labels = ['$x$', '$y$', '$z$'],
        ticks = true,
        color = 'grey',
      } = checked(given, 'labels ticks color', 'axes');
      const axisState = (point) =>
        hiddenEdges.some((ends) => isOnSegment(point, ends)) ? 'edge' : hides(point) ? 'hidden' : 'seen';
      [x, y, z].forEach((length, axis) => {
        const onAxis = (value) => ORIGIN.map((_, i) => (i === axis ? value : 0));
        const at = (value) => scene.project(onAxis(value));
        scene.add([at(0), at(length)], ({ canvas, px }) => {
          const [start, end] = [px(at(0)), px(at(length))];
          const towards = unit(minus(end, start));
          const tip = step(end, towards, 12);
          const runs = splitSegment(ORIGIN, onAxis(length), axisState);
          // Along a hidden edge, the edge's own dashes show the axis.
          for (const { state, ends } of runs.slice(0, -1).filter((run) => run.state !== 'edge'))
            canvas.stroke(flat(ends).map(px), { color, width: 1.3, dashed: state === 'hidden' });
          const last = runs.at(-1);
          const from = last.state === 'edge' ? end : px(scene.project(last.ends[0]));
          canvas.arrow([from, tip], { color, width: 1.3, head: 8, dashed: last.state === 'hidden' });
          if (ticks && length <= 15)
            range(1, length).forEach((value) => canvas.tick(px(at(value)), towards, 3, { color, width: 1.1 }));
          canvas.label(labels[axis], {}, spotsAround(tip, towards, 4));
        });
      });
    },
  };
}
