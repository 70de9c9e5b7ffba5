import { checkPolygonLimit } from '@/mesh/builder';
import { pointCount, polygonCount, type Creases, type Mesh } from '@/mesh/mesh';

function mirroredCreases({ points, sharpness }: Creases, twins: Uint32Array): Creases {
  const allPoints = Array.from(points);
  const allSharpness = Array.from(sharpness);
  sharpness.forEach((value, crease) => {
    const from = points[2 * crease];
    const to = points[2 * crease + 1];
    if (twins[from] === from && twins[to] === to) return;
    allPoints.push(twins[from], twins[to]);
    allSharpness.push(value);
  });
  return { points: Uint32Array.from(allPoints), sharpness: Float32Array.from(allSharpness) };
}

/** The polygons that do not lie in the mirror's plane, where they would be an inner wall. */
function polygonsOffPlane(
  mesh: Mesh,
  twins: Uint32Array,
): { polygons: number[]; cornerCount: number } {
  const { polygonStarts, cornerPoints } = mesh;
  const polygons: number[] = [];
  let cornerCount = 0;
  for (let polygon = 0; polygon < polygonCount(mesh); polygon++) {
    const end = polygonStarts[polygon + 1];
    let corner = polygonStarts[polygon];
    while (corner < end && twins[cornerPoints[corner]] === cornerPoints[corner]) corner++;
    if (corner === end) continue;
    polygons.push(polygon);
    cornerCount += end - polygonStarts[polygon];
  }
  return { polygons, cornerCount };
}

/**
 * Adds the reflection in the plane where an axis (0 to 2) is zero. Points within the weld
 * distance of it join both halves. The halves share UVs, and so share paint.
 */
export function mirror(mesh: Mesh, axis: number, weldDistance: number): Mesh {
  const count = pointCount(mesh);
  const twins = new Uint32Array(count);
  let total = count;
  for (let point = 0; point < count; point++) {
    twins[point] = Math.abs(mesh.positions[3 * point + axis]) <= weldDistance ? point : total++;
  }
  const reflected = (values: Float32Array): Float32Array => {
    const both = new Float32Array(3 * total);
    both.set(values);
    for (let point = 0; point < count; point++) {
      const at = 3 * twins[point];
      for (let part = 0; part < 3; part++) both[at + part] = values[3 * point + part];
      both[at + axis] = twins[point] === point ? 0 : -both[at + axis];
    }
    return both;
  };

  const { polygons, cornerCount } = polygonsOffPlane(mesh, twins);
  checkPolygonLimit(2 * polygons.length);
  const polygonStarts = new Uint32Array(2 * polygons.length + 1);
  const polygonSlots = new Uint16Array(2 * polygons.length);
  const cornerPoints = new Uint32Array(2 * cornerCount);
  const cornerUvs = mesh.cornerUvs && new Float32Array(4 * cornerCount);
  let written = 0;
  for (let made = 0; made < polygonSlots.length; made++) {
    const polygon = polygons[made % polygons.length];
    const isReflection = made >= polygons.length;
    const start = mesh.polygonStarts[polygon];
    const size = mesh.polygonStarts[polygon + 1] - start;
    for (let step = 0; step < size; step++, written++) {
      // Backwards from the same first corner, so that both halves are triangulated alike.
      const corner = start + (isReflection ? (size - step) % size : step);
      const point = mesh.cornerPoints[corner];
      cornerPoints[written] = isReflection ? twins[point] : point;
      if (!cornerUvs || !mesh.cornerUvs) continue;
      cornerUvs[2 * written] = mesh.cornerUvs[2 * corner];
      cornerUvs[2 * written + 1] = mesh.cornerUvs[2 * corner + 1];
    }
    polygonStarts[made + 1] = written;
    polygonSlots[made] = mesh.polygonSlots[polygon];
  }
  return {
    positions: reflected(mesh.positions),
    polygonStarts,
    cornerPoints,
    cornerUvs,
    cornerNormals: null,
    polygonSlots,
    creases: mirroredCreases(mesh.creases, twins),
    morphTargets: mesh.morphTargets.map(({ name, deltas }) => ({
      name,
      deltas: reflected(deltas),
    })),
  };
}
