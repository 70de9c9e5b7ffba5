import { memoByIdentity } from '@/utils/memo';
import { polygonCount, type Mesh } from './mesh';

/** Three numbers for each polygon: its unit normal, or zeros where it has no area. */
export const polygonNormals: (mesh: Mesh) => Float32Array = memoByIdentity((mesh: Mesh) => {
  const { positions, polygonStarts, cornerPoints } = mesh;
  const count = polygonCount(mesh);
  const normals = new Float32Array(3 * count);
  for (let polygon = 0; polygon < count; polygon++) {
    const start = polygonStarts[polygon];
    const end = polygonStarts[polygon + 1];
    const origin = 3 * cornerPoints[start];
    let x = 0;
    let y = 0;
    let z = 0;
    let ax = 0;
    let ay = 0;
    let az = 0;
    // The signed areas of a fan add up rightly for concave and bent polygons too.
    for (let corner = start + 1; corner < end; corner++) {
      const at = 3 * cornerPoints[corner];
      const bx = positions[at] - positions[origin];
      const by = positions[at + 1] - positions[origin + 1];
      const bz = positions[at + 2] - positions[origin + 2];
      x += ay * bz - az * by;
      y += az * bx - ax * bz;
      z += ax * by - ay * bx;
      ax = bx;
      ay = by;
      az = bz;
    }
    const length = Math.sqrt(x * x + y * y + z * z) || 1;
    normals[3 * polygon] = x / length;
    normals[3 * polygon + 1] = y / length;
    normals[3 * polygon + 2] = z / length;
  }
  return normals;
});
