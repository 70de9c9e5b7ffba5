import { adjacencyOf } from '@/mesh/adjacency';
import { pointCount, polygonCount, type ElementMode, type Mesh } from '@/mesh/mesh';
import type { Vec2 } from '@/types/geometry';
import type { Task } from '@/utils/task';
import type { MeshOnScreen } from './meshOnScreen';

/** Opposite corners, in layout points. */
export interface ScreenBox {
  readonly from: Vec2;
  readonly to: Vec2;
}

/** Element e is made of the points listed from start(e) up to start(e + 1). */
interface ElementPoints {
  readonly count: number;
  readonly list: Uint32Array | null;
  start(element: number): number;
}

const ELEMENTS_A_STEP = 1024;

function elementPoints(mesh: Mesh, mode: ElementMode): ElementPoints {
  if (mode === 'point') return { count: pointCount(mesh), list: null, start: point => point };
  if (mode === 'edge') {
    const { edgeCount, edgePoints } = adjacencyOf(mesh);
    return { count: edgeCount, list: edgePoints, start: edge => 2 * edge };
  }
  const start = (polygon: number) => mesh.polygonStarts[polygon];
  return { count: polygonCount(mesh), list: mesh.cornerPoints, start };
}

/** The elements whose middle is inside the box and in sight, in ascending order. */
export function* pickByBox(shown: MeshOnScreen, mode: ElementMode, box: ScreenBox): Task<number[]> {
  const { points, mesh } = shown;
  const { positions } = mesh;
  const { count, list, start } = elementPoints(mesh, mode);
  const [left, top] = box.from;
  const [right, bottom] = box.to;
  const picked: number[] = [];
  for (let element = 0; element < count; element++) {
    if (element % ELEMENTS_A_STEP === 0) yield element / count;
    const first = start(element);
    const end = start(element + 1);
    let screenX = 0;
    let screenY = 0;
    let weight = 0;
    let x = 0;
    let y = 0;
    let z = 0;
    for (let entry = first; entry < end; entry++) {
      const at = 3 * (list ? list[entry] : entry);
      const w = points[at + 2];
      screenX += points[at] * w;
      screenY += points[at + 1] * w;
      weight += w;
      x += positions[at];
      y += positions[at + 1];
      z += positions[at + 2];
    }
    if (!between(screenX / weight, left, right) || !between(screenY / weight, top, bottom))
      continue;
    const size = end - first;
    const ownPolygon = mode === 'polygon' ? element : undefined;
    if (shown.canSee([x / size, y / size, z / size], ownPolygon)) picked.push(element);
    // One line of sight costs as much as a whole step of the tests above.
    yield element / count;
  }
  return picked;
}

function between(value: number, a: number, b: number): boolean {
  return (value - a) * (value - b) <= 0;
}
