import type { Light } from '@/document/model';
import {
  type EvaluatedScene,
  type PlacedCamera,
  type PlacedLight,
  verticalFieldOfView,
} from '@/document/scene';
import { SELECTION_COLOUR } from '@/gpu/viewport/colours';
import type { Stroke } from '@/gpu/viewport/frame';
import type { Mat4, Rgba, Size, Vec2, Vec3 } from '@/types/geometry';
import type { Id } from '@/utils/ids';
import { asVec3, composeMatrix, decomposeMatrix, toRadians, vec3 } from '@/utils/math';
import { isInRange, metresPerPoint, projectPoint } from './projection';
import { circlePath, dot, polyline, withHalo } from './strokes';
import type { ViewportView } from './viewportTool';

const LIGHT_COLOUR: Rgba = [0.98, 0.9, 0.62, 1];
const CAMERA_COLOUR: Rgba = [0.8, 0.85, 0.92, 1];
const SHADE: Rgba = [0, 0, 0, 0.5];
const LINE_WIDTH = 1.5;
/** The length of a marker's shape, in layout points. */
const MARKER_SIZE = 44;
const APEX: Vec3 = [0, 0, 0];

function rectangle(x: number, y: number, z: number): Vec3[] {
  return [
    [-x, -y, z],
    [x, -y, z],
    [x, y, z],
    [-x, y, z],
    [-x, -y, z],
  ];
}

function wire(view: ViewportView, matrix: Mat4, paths: Vec3[][], colour: Rgba): Stroke[] {
  return paths.flatMap(path => {
    const shown = path.map(point => projectPoint(view, asVec3(vec3.transformMat4(point, matrix))));
    const flat = shown.map(([x, y]): Vec2 => [x, y]);
    return shown.every(isInRange) ? polyline(flat, LINE_WIDTH, colour) : [];
  });
}

/** The marker's place and rotation, scaled to keep one size on the screen. */
function screenSized(view: ViewportView, matrix: Mat4): Mat4 {
  const size = MARKER_SIZE * metresPerPoint(view, asVec3(matrix, 12));
  return composeMatrix({ ...decomposeMatrix(matrix), scale: [size, size, size] });
}

function beamPaths({ type, spotAngle }: Light): Vec3[][] {
  if (type === 'point') return [];
  if (type !== 'spot') return [[APEX, [0, 0, -1.4]]];
  const half = toRadians(spotAngle) / 2;
  const rim = circlePath([0, 0], 1.4 * Math.sin(half)).map(([x, y]): Vec3 => [
    x,
    y,
    -1.4 * Math.cos(half),
  ]);
  return [rim, [rim[0], APEX, rim[12]], [rim[6], APEX, rim[18]]];
}

function lightStrokes(view: ViewportView, { light, matrix }: PlacedLight, colour: Rgba): Stroke[] {
  const [x, y] = projectPoint(view, asVec3(matrix, 12));
  const strokes = [
    dot([x, y], 10, colour),
    ...wire(view, screenSized(view, matrix), beamPaths(light), colour),
  ];
  if (light.type === 'area') {
    const panel = rectangle(light.size[0] / 2, light.size[1] / 2, 0);
    return [...strokes, ...wire(view, matrix, [panel], colour)];
  }
  if (light.type !== 'directional') {
    return [...strokes, ...polyline(circlePath([x, y], 10), LINE_WIDTH, colour)];
  }
  const rayEnds = circlePath([x, y], 14, 8);
  const rays = circlePath([x, y], 9, 8).slice(1);
  return strokes.concat(
    rays.flatMap((start, ray) => polyline([start, rayEnds[ray + 1]], LINE_WIDTH, colour)),
  );
}

function cameraStrokes(view: ViewportView, placed: PlacedCamera, colour: Rgba): Stroke[] {
  const half = verticalFieldOfView(placed.camera) / 2;
  const [top, depth] = [Math.sin(half), -Math.cos(half)];
  const gate = rectangle(1.4 * top, top, depth);
  const upMark: Vec3[] = [
    [-0.7 * top, 1.2 * top, depth],
    [0, 1.9 * top, depth],
    [0.7 * top, 1.2 * top, depth],
    [-0.7 * top, 1.2 * top, depth],
  ];
  const paths = [gate, upMark, [gate[0], APEX, gate[2]], [gate[1], APEX, gate[3]]];
  const [x, y] = projectPoint(view, asVec3(placed.matrix, 12));
  return [dot([x, y], 8, colour), ...wire(view, screenSized(view, placed.matrix), paths, colour)];
}

export function markerStrokes(
  view: ViewportView,
  { lights, cameras }: EvaluatedScene,
  selectedIds: ReadonlySet<Id>,
): Stroke[] {
  const strokes = [...lights, ...cameras]
    .filter(marker => isInRange(projectPoint(view, asVec3(marker.matrix, 12))))
    .flatMap(marker => {
      const selected = selectedIds.has(marker.nodeId) ? SELECTION_COLOUR : null;
      return 'light' in marker
        ? lightStrokes(view, marker, selected ?? LIGHT_COLOUR)
        : cameraStrokes(view, marker, selected ?? CAMERA_COLOUR);
    });
  return withHalo(strokes);
}

/** Dims what lies outside the camera's picture. */
export function shotStrokes({ width, height }: Size, shot: Size): Stroke[] {
  const left = Math.round((width - shot.width) / 2);
  const top = Math.round((height - shot.height) / 2);
  const shade = (x: number, y: number, across: number, down: number): Stroke => ({
    from: [x, y + down / 2],
    to: [x + across, y + down / 2],
    width: down,
    colour: SHADE,
    shape: 'box',
  });
  const border = rectangle(width / 2 - left, height / 2 - top, 0).map(([x, y]): Vec2 => [
    x + width / 2,
    y + height / 2,
  ]);
  return [
    shade(0, 0, width, top),
    shade(0, height - top, width, top),
    shade(0, top, left, height - 2 * top),
    shade(width - left, top, left, height - 2 * top),
    ...polyline(border, 1, CAMERA_COLOUR),
  ];
}
