import { createEmptyDocument } from '@/document/create';
import { addNode } from '@/document/edit';
import { evaluate } from '@/document/evaluate';
import { triangulate } from '@/mesh/triangulate';
import { installServices } from '@/services/hostServices';
import { nodeImages } from '@/services/images/nodeImages.node';
import { editor } from '@/stores/editorStore';
import { startStroke } from '@/stores/strokeQueue';
import { mat4, vec3 } from '@/utils/math';
import { memoByIdentity } from '@/utils/memo';
import { joinTiles } from '@/utils/tiles';

const VIEW_SIDE = 400;
const RED_BRUSH = { channel: 'color', colour: [1, 0, 0], size: 40, opacity: 1, hardness: 1 };

export function openForPainting(doc) {
  installServices({ images: nodeImages });
  editor.open(doc);
}

export function openNodes(...nodes) {
  openForPainting(nodes.reduce(addNode, createEmptyDocument('Painting')));
}

/** A square view of the origin. With a `span`, in metres, it is orthographic. */
export function viewFrom(eye, { span = 0, target = [0, 0, 0] } = {}) {
  const eyeMatrix = mat4.cameraAim(eye, target, [0, 1, 0]);
  const reach = vec3.distance(eye, target);
  const projection = span
    ? mat4.ortho(-span / 2, span / 2, -span / 2, span / 2, reach / 100, reach * 10)
    : mat4.perspective(0.7, 1, reach / 100, reach * 10);
  const viewProjection = mat4.multiply(projection, mat4.inverse(eyeMatrix));
  return { width: VIEW_SIDE, height: VIEW_SIDE, eyeMatrix, viewProjection };
}

/** Puts a finger down and moves it through points in the world. */
export function dragThrough(nodeId, view, places, brush = {}) {
  const [first, ...rest] = places.map(place => {
    const [x, y] = vec3.transformMat4(place, view.viewProjection);
    return [((x + 1) / 2) * VIEW_SIDE, ((1 - y) / 2) * VIEW_SIDE];
  });
  const stroke = startStroke({ nodeId, view, brush: { ...RED_BRUSH, ...brush } }, first);
  rest.forEach(stroke.add);
  return stroke;
}

export function paintThrough(...args) {
  const stroke = dragThrough(...args);
  stroke.end();
  return stroke.done;
}

export const pixelsOf = memoByIdentity(joinTiles);

/** Bilinear and repeating, as the renderers read a map. */
export function sampleMap({ width, height, data }, [u, v]) {
  const x = u * width - 0.5;
  const y = (1 - v) * height - 0.5;
  const wrap = (value, size) => ((value % size) + size) % size;
  return [0, 1, 2].map(part => {
    let sum = 0;
    for (const row of [Math.floor(y), Math.floor(y) + 1]) {
      for (const column of [Math.floor(x), Math.floor(x) + 1]) {
        const weight = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
        sum += weight * data[(wrap(row, height) * width + wrap(column, width)) * 4 + part];
      }
    }
    return Math.round(sum);
  });
}

export function blend(values, size, indices, weights) {
  return Array.from({ length: size }, (_, part) =>
    indices.reduce((sum, index, at) => sum + weights[at] * values[size * index + part], 0),
  );
}

/** What a map holds at a point on a node's surface, once for each triangle that has the point. */
export function paintAt(nodeId, place, channel = 'color') {
  const instance = evaluate(editor.committed(), 0).instances.find(one => one.nodeId === nodeId);
  const { mesh, matrix, materials } = instance;
  const { corners, polygons } = triangulate(mesh);
  const found = [];
  polygons.forEach((polygon, triangle) => {
    const own = Array.from(corners.subarray(3 * triangle, 3 * triangle + 3));
    const points = own.map(corner =>
      vec3.transformMat4(blend(mesh.positions, 3, [mesh.cornerPoints[corner]], [1]), matrix),
    );
    const area = (a, b, c) => vec3.length(vec3.cross(vec3.subtract(b, a), vec3.subtract(c, a)));
    const weights = [0, 1, 2].map(
      at => area(place, points[(at + 1) % 3], points[(at + 2) % 3]) / area(...points),
    );
    if (!(weights[0] + weights[1] + weights[2] < 1 + 1e-6)) return;
    const map = materials[mesh.polygonSlots[polygon]].maps[channel];
    found.push(sampleMap(pixelsOf(map), blend(mesh.cornerUvs, 2, own, weights)));
  });
  if (found.length === 0) throw new Error(`${place} is not on the surface`);
  return found;
}
