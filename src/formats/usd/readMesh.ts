import { NO_CREASES, type Creases, type Mesh } from '@/mesh/mesh';
import { UnreadableFile } from '@/utils/errors';
import { spreadUvs } from './indexedUvs';
import type { Prim } from './layer';
import { morphSchema, validated } from './schemas';
import { studioDataOf } from './studioData';

const MAX_SLOT = 0xffff;

function misfit(prim: Prim, name: string): UnreadableFile {
  return new UnreadableFile(`"${name}" of ${prim.path} is missing or does not fit the mesh.`);
}

function floats(prim: Prim, name: string, length?: number): Float32Array {
  const values = prim.properties.get(name);
  if (values instanceof Float32Array && values.length === (length ?? values.length)) return values;
  throw misfit(prim, name);
}

function optionalFloats(prim: Prim, name: string, length: number): Float32Array | null {
  return prim.properties.has(name) ? floats(prim, name, length) : null;
}

/** Whole numbers from `min` up to, but not including, `limit`. */
function integers(prim: Prim, name: string, min: number, limit: number): Uint32Array {
  const values = prim.properties.get(name);
  if (!(values instanceof Int32Array)) throw misfit(prim, name);
  for (let at = 0, end = values.length; at < end; at++) {
    const value = values[at];
    if (value < min || value >= limit) throw misfit(prim, name);
  }
  return new Uint32Array(values.buffer);
}

function readPolygonStarts(prim: Prim, cornerCount: number): Uint32Array {
  const counts = integers(prim, 'faceVertexCounts', 3, cornerCount + 1);
  const starts = new Uint32Array(counts.length + 1);
  let total = 0;
  for (let at = 0; at < counts.length; at++) starts[at + 1] = total += counts[at];
  if (total !== cornerCount) throw misfit(prim, 'faceVertexCounts');
  return starts;
}

function readUvs(prim: Prim, cornerCount: number): Float32Array | null {
  const name = 'primvars:st:indices';
  if (!prim.properties.has(name)) return optionalFloats(prim, 'primvars:st', cornerCount * 2);
  const values = floats(prim, 'primvars:st');
  const indices = integers(prim, name, 0, values.length >> 1);
  if (indices.length !== cornerCount) throw misfit(prim, name);
  return spreadUvs({ values, indices });
}

function readSlots(prim: Prim, polygonCount: number): Uint16Array {
  const slots = new Uint16Array(polygonCount);
  for (const subset of prim.children.filter(child => child.type === 'GeomSubset')) {
    const slot = subset.properties.get('studio:slot');
    if (typeof slot !== 'number' || (slot & MAX_SLOT) !== slot) throw misfit(subset, 'slot');
    const polygons = integers(subset, 'indices', 0, polygonCount);
    for (let at = 0; at < polygons.length; at++) slots[polygons[at]] = slot;
  }
  return slots;
}

function readCreases(prim: Prim, pointCount: number): Creases {
  if (!prim.properties.has('creaseIndices')) return NO_CREASES;
  const points = integers(prim, 'creaseIndices', 0, pointCount);
  return { points, sharpness: floats(prim, 'studio:creaseSharpness', points.length / 2) };
}

/** Checks every length and index, so that no later code meets a mesh that points outside itself. */
export function readMesh(prim: Prim): Mesh {
  const positions = floats(prim, 'points');
  if (positions.length % 3 !== 0) throw misfit(prim, 'points');
  const pointCount = positions.length / 3;
  const cornerPoints = integers(prim, 'faceVertexIndices', 0, pointCount);
  const polygonStarts = readPolygonStarts(prim, cornerPoints.length);
  return {
    positions,
    polygonStarts,
    cornerPoints,
    cornerUvs: readUvs(prim, cornerPoints.length),
    cornerNormals: optionalFloats(prim, 'primvars:normals', cornerPoints.length * 3),
    polygonSlots: readSlots(prim, polygonStarts.length - 1),
    creases: readCreases(prim, pointCount),
    morphTargets: prim.children
      .filter(child => child.type === 'BlendShape')
      .map(shape => ({
        name: validated(morphSchema, studioDataOf(shape), shape.path).name,
        deltas: floats(shape, 'offsets', positions.length),
      })),
  };
}
