import type { Mesh } from '@/mesh/mesh';
import type { Bytes } from '@/types/image';
import { boundsOfPoints } from '@/utils/bounds';
import { IDENTITY_MATRIX } from '@/utils/math';
import { memoByIdentity } from '@/utils/memo';
import { asPart, type Task } from '@/utils/task';
import { indexUvs } from './indexedUvs';
import { printNumbers, type NumberArray } from './numberArrays';

/** USD's sharpness for an edge that stays sharp at every level. */
const FULLY_SHARP = 10;
const UV_INDICES = 'int[] primvars:st:indices';

type TextByRole = Map<string, Bytes[]>;

// Only the last save's text is kept: the undo history holds old meshes, and their text is several
// times their size.
let lastSave = new WeakMap<object, TextByRole>();

/** Prints arrays for one save, reusing the text of those that the save before it printed. */
export class ArrayTexts {
  private readonly thisSave = new WeakMap<object, TextByRole>();

  /** `values` may depend only on the source array and the role. */
  *print(source: object, role: string, width: 1 | 2 | 3, values: () => NumberArray): Task<Bytes[]> {
    const roles = this.thisSave.get(source) ?? lastSave.get(source) ?? (new Map() as TextByRole);
    this.thisSave.set(source, roles);
    const text = roles.get(role) ?? (yield* printNumbers(values(), width));
    roles.set(role, text);
    return text;
  }

  /** Whether `print` would have no need of the values. */
  has(source: object, role: string): boolean {
    return (this.thisSave.get(source) ?? lastSave.get(source))?.has(role) ?? false;
  }

  keepForNextSave(): void {
    lastSave = this.thisSave;
  }
}

export interface ArrayText {
  readonly declaration: string;
  readonly text: Bytes[];
  readonly interpolation?: string;
}

function cornerCounts(starts: Uint32Array): Uint32Array {
  const counts = new Uint32Array(starts.length - 1);
  for (let at = 0; at < counts.length; at++) counts[at] = starts[at + 1] - starts[at];
  return counts;
}

function extentOf(positions: Float32Array): Float32Array {
  const bounds = boundsOfPoints(positions, IDENTITY_MATRIX);
  return bounds ? Float32Array.of(...bounds.min, ...bounds.max) : new Float32Array(6);
}

export const usedSlots = memoByIdentity((slots: Uint16Array): number[] => {
  const used: boolean[] = [];
  for (let at = 0; at < slots.length; at++) used[slots[at]] = true;
  return Object.keys(used).map(Number);
});

export function polygonsInSlot(slots: Uint16Array, slot: number): Uint32Array {
  const polygons: number[] = [];
  for (let at = 0; at < slots.length; at++) if (slots[at] === slot) polygons.push(at);
  return new Uint32Array(polygons);
}

/** The array attributes of a Mesh prim. */
export function* printMeshArrays(mesh: Mesh, texts: ArrayTexts): Task<ArrayText[]> {
  const { positions, polygonStarts, cornerPoints, cornerUvs, cornerNormals, creases } = mesh;
  const { sharpness } = creases;
  type Row = [declaration: string, width: 1 | 2 | 3, source: NumberArray, () => NumberArray];
  const row = (name: string, width: Row[1], source: NumberArray, values = () => source): Row => [
    name,
    width,
    source,
    values,
  ];
  const rows = [
    row('float3[] extent', 3, positions, () => extentOf(positions)),
    row('int[] faceVertexCounts', 1, polygonStarts, () => cornerCounts(polygonStarts)),
    row('int[] faceVertexIndices', 1, cornerPoints),
    row('point3f[] points', 3, positions),
  ];
  if (cornerUvs) {
    const isPrinted = texts.has(cornerUvs, UV_INDICES);
    const uvs = yield* asPart(indexUvs(isPrinted ? new Float32Array(0) : cornerUvs), 0, 0);
    rows.push(
      row('texCoord2f[] primvars:st', 2, cornerUvs, () => uvs.values),
      row(UV_INDICES, 1, cornerUvs, () => uvs.indices),
    );
  }
  if (cornerNormals) rows.push(row('normal3f[] primvars:normals', 3, cornerNormals));
  if (sharpness.length > 0) {
    rows.push(
      row('int[] creaseIndices', 1, creases.points),
      row('int[] creaseLengths', 1, sharpness, () => new Uint32Array(sharpness.length).fill(2)),
      row('float[] creaseSharpnesses', 1, sharpness, () => sharpness.map(s => s * FULLY_SHARP)),
      row('custom float[] studio:creaseSharpness', 1, sharpness),
    );
  }
  const arrays: ArrayText[] = [];
  for (const [index, [declaration, width, source, values]] of rows.entries()) {
    const task = texts.print(source, declaration, width, values);
    const text = yield* asPart(task, index / rows.length, (index + 1) / rows.length);
    const isPrimvar = declaration.includes('primvars:') && declaration !== UV_INDICES;
    const interpolation = isPrimvar ? 'faceVarying' : undefined;
    arrays.push({ declaration, text, interpolation });
  }
  return arrays;
}
