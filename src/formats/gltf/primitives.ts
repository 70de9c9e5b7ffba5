import { MathUtils, Primitive, type Accessor } from '@gltf-transform/core';
import { UnreadableFile } from '@/utils/errors';
import type { LeftOut } from './leftOut';
import { uvMappingOf, type UvMapping } from './materials';

const { TRIANGLES, TRIANGLE_STRIP, TRIANGLE_FAN } = Primitive.Mode;

/** One primitive as plain arrays, its vertices still split as the file has them. */
export interface Triangles {
  readonly positions: Float32Array;
  readonly normals: Float32Array | null;
  readonly uvs: Float32Array | null;
  /** Three vertices for each triangle. */
  readonly indices: Uint32Array;
}

function floatsOf(accessor: Accessor, expectedLength: number): Float32Array {
  const stored = accessor.getArray();
  if (stored?.length !== expectedLength) {
    throw new UnreadableFile('a mesh’s attributes do not match its points.');
  }
  const values = new Float32Array(stored);
  const scale = accessor.getNormalized()
    ? MathUtils.decodeNormalizedInt(1, accessor.getComponentType())
    : 1;
  for (let at = 0; at < expectedLength; at++) values[at] *= scale;
  return values;
}

/** Bakes the texture's transform in, and turns v from glTF's downward to upward. */
function placeUvs(uvs: Float32Array, { offset, rotation, scale }: UvMapping): Float32Array {
  const cos = Math.cos(rotation);
  const sin = Math.sin(rotation);
  for (let at = 0, end = uvs.length; at < end; at += 2) {
    const u = uvs[at] * scale[0];
    const v = uvs[at + 1] * scale[1];
    const usable = Number.isFinite(u + v);
    uvs[at] = usable ? offset[0] + cos * u + sin * v : 0;
    uvs[at + 1] = usable ? 1 - (offset[1] - sin * u + cos * v) : 0;
  }
  return uvs;
}

function triangleIndices(primitive: Primitive, vertexCount: number): Uint32Array {
  const stored = primitive.getIndices()?.getArray();
  const order = stored ? new Uint32Array(stored) : new Uint32Array(vertexCount);
  for (let at = 0, end = order.length; at < end; at++) {
    if (!stored) order[at] = at;
    if (order[at] >= vertexCount) throw new UnreadableFile('a mesh uses a point that it lacks.');
  }
  const mode = primitive.getMode();
  if (mode === TRIANGLES) return order.subarray(0, order.length - (order.length % 3));
  const count = Math.max(0, order.length - 2);
  const indices = new Uint32Array(count * 3);
  for (let triangle = 0; triangle < count; triangle++) {
    // Every other triangle of a strip runs clockwise.
    const flip = mode === TRIANGLE_STRIP ? triangle % 2 : 0;
    indices[triangle * 3] = order[mode === TRIANGLE_FAN ? 0 : triangle];
    indices[triangle * 3 + 1] = order[triangle + 1 + flip];
    indices[triangle * 3 + 2] = order[triangle + 2 - flip];
  }
  return indices;
}

/** Null for a primitive that has no surface. */
export function readPrimitive(primitive: Primitive, leftOut: LeftOut): Triangles | null {
  const position = primitive.getAttribute('POSITION');
  if (!position) return null;
  if (![TRIANGLES, TRIANGLE_STRIP, TRIANGLE_FAN].includes(primitive.getMode())) {
    leftOut.add('loose lines and points');
    return null;
  }
  const semantics = primitive.listSemantics();
  if (semantics.includes('COLOR_0')) leftOut.add('vertex colours');
  if (semantics.includes('TEXCOORD_1')) leftOut.add('extra UV sets');
  if (primitive.listTargets().length > 0) leftOut.add('morph targets');

  const count = position.getCount();
  const mapping = uvMappingOf(primitive.getMaterial());
  const normal = primitive.getAttribute('NORMAL');
  const uv = primitive.getAttribute(`TEXCOORD_${mapping.set}`);
  return {
    positions: floatsOf(position, count * 3),
    normals: normal && floatsOf(normal, count * 3),
    uvs: uv && placeUvs(floatsOf(uv, count * 2), mapping),
    indices: triangleIndices(primitive, count),
  };
}
