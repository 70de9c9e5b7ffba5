import { adjacencyOf } from '@/mesh/adjacency';
import { pointCount, polygonCount, type Mesh } from '@/mesh/mesh';
import type { Task } from '@/utils/task';
import { inRanges } from './steps';

/**
 * Refines three numbers for each point by the rules of DeRose, Kass and Truong (1998). The result
 * has the old points, then the edge points, then the face points. Borders count as sharp, the
 * corners of an open sheet stay, and a partial crease blends the sharp and smooth rules.
 */
export function* catmullClarkPoints(
  mesh: Mesh,
  creases: Float32Array,
  values: Float32Array,
): Task<Float32Array> {
  const { polygonStarts, cornerPoints } = mesh;
  const { edgeCount, edgePoints, edgeUses, cornerEdges, pointStarts } = adjacencyOf(mesh);
  const points = pointCount(mesh);
  const firstFacePoint = points + edgeCount;
  const refined = new Float32Array(3 * (firstFacePoint + polygonCount(mesh)));
  const faceSums = new Float64Array(3 * firstFacePoint);
  const neighbourSums = new Float64Array(3 * points);
  const sharpNeighbourSums = new Float64Array(3 * points);
  const valences = new Uint32Array(points);
  const sharpCounts = new Uint32Array(points);
  const sharpnessSums = new Float32Array(points);

  yield* inRanges(polygonCount(mesh), 0, 0.4, (first, last) => {
    for (let polygon = first; polygon < last; polygon++) {
      const start = polygonStarts[polygon];
      const end = polygonStarts[polygon + 1];
      for (let axis = 0; axis < 3; axis++) {
        let sum = 0;
        for (let at = start; at < end; at++) sum += values[3 * cornerPoints[at] + axis];
        const centre = sum / (end - start);
        refined[3 * (firstFacePoint + polygon) + axis] = centre;
        for (let at = start; at < end; at++) {
          faceSums[3 * cornerPoints[at] + axis] += centre;
          faceSums[3 * (points + cornerEdges[at]) + axis] += centre;
        }
      }
    }
  });

  yield* inRanges(edgeCount, 0.4, 0.8, (first, last) => {
    for (let edge = first; edge < last; edge++) {
      const a = edgePoints[2 * edge];
      const b = edgePoints[2 * edge + 1];
      const sharpness = edgeUses[edge] === 2 ? creases[edge] : 1;
      valences[a]++;
      valences[b]++;
      if (sharpness > 0) {
        sharpCounts[a]++;
        sharpCounts[b]++;
        sharpnessSums[a] += sharpness;
        sharpnessSums[b] += sharpness;
      }
      for (let axis = 0; axis < 3; axis++) {
        const at = 3 * (points + edge) + axis;
        const ofA = values[3 * a + axis];
        const ofB = values[3 * b + axis];
        const smooth = (ofA + ofB + faceSums[at]) / 4;
        refined[at] = smooth + ((ofA + ofB) / 2 - smooth) * sharpness;
        neighbourSums[3 * a + axis] += ofB;
        neighbourSums[3 * b + axis] += ofA;
        if (sharpness === 0) continue;
        sharpNeighbourSums[3 * a + axis] += ofB;
        sharpNeighbourSums[3 * b + axis] += ofA;
      }
    }
  });

  yield* inRanges(points, 0.8, 1, (first, last) => {
    for (let point = first; point < last; point++) {
      const valence = valences[point];
      const faces = pointStarts[point + 1] - pointStarts[point];
      const sharpCount = sharpCounts[point];
      const sharpness = sharpCount < 2 ? 0 : sharpnessSums[point] / sharpCount;
      // A border keeps its line whatever half-sharp edges run into it.
      const weight = faces < valence ? 1 : sharpness;
      for (let at = 3 * point; at < 3 * point + 3; at++) {
        const own = values[at];
        if (faces < 2) {
          refined[at] = own;
          continue;
        }
        const smooth =
          (faceSums[at] / faces + neighbourSums[at] / valence + (valence - 2) * own) / valence;
        const sharp = sharpCount === 2 ? (6 * own + sharpNeighbourSums[at]) / 8 : own;
        refined[at] = smooth + (sharp - smooth) * weight;
      }
    }
  });
  return refined;
}
