import { adjacencyOf, NONE } from '@/mesh/adjacency';
import { MeshBuilder } from '@/mesh/builder';
import { polygonCount, type Mesh } from '@/mesh/mesh';
import { add } from '@/mesh/vectors';
import type { Vec3 } from '@/types/geometry';
import type { Task } from '@/utils/task';
import { cornersOf, fanAround, type Fan } from './corners';
import { inSteps } from './steps';

/** Polygons that move as one where they share edges. Those that only touch at a point part. */
export interface Region {
  readonly mesh: Mesh;
  readonly polygonMask: Uint8Array;
  readonly fans: readonly Fan[];
  /** For each corner of the region, an index into the fans. */
  readonly cornerFans: Int32Array;
}

export function* findRegion(mesh: Mesh, polygonMask: Uint8Array): Task<Region> {
  const fans: Fan[] = [];
  const cornerFans = new Int32Array(mesh.cornerPoints.length).fill(NONE);
  const includes = (polygon: number) => polygonMask[polygon] === 1;
  yield* inSteps(polygonCount(mesh), 0, 1, polygon => {
    if (!includes(polygon)) return;
    for (const corner of cornersOf(mesh, polygon)) {
      if (cornerFans[corner] !== NONE) continue;
      const fan = fanAround(mesh, corner, includes);
      for (const frame of fan.frames) cornerFans[frame.corner] = fans.length;
      fans.push(fan);
    }
  });
  return { mesh, polygonMask, fans, cornerFans };
}

export interface RegionMove {
  /** For each fan, where it goes for a distance of 1. */
  readonly shifts: readonly Vec3[];
  readonly distance: number;
  /** Paint travels with a region that leaves the surface, and stays under one that slides on it. */
  readonly carriesPaint: boolean;
}

/** Moves a region and joins it to its old border with quads. Polygons keep their numbers. */
export function* detachRegion(region: Region, move: RegionMove): Task<Mesh> {
  const { mesh, polygonMask, fans, cornerFans } = region;
  const { cornerPoints } = mesh;
  const { twinCorners, nextCorners, cornerPolygons, cornerEdges } = adjacencyOf(mesh);
  const builder = new MeshBuilder(mesh);
  const fanPoints = fans.map(({ point }, fan) =>
    builder.addPoint(point, add(builder.positionOf(point), move.shifts[fan], move.distance)),
  );
  const moved = (corner: number) => fanPoints[cornerFans[corner]];
  const underneath = move.carriesPaint ? (corner: number) => cornerPoints[corner] : moved;
  const border: number[] = [];
  yield* inSteps(polygonCount(mesh), 0, 0.8, polygon => {
    if (!polygonMask[polygon]) {
      builder.keepPolygon(polygon);
      return;
    }
    const corners = cornersOf(mesh, polygon);
    builder.addPolygon(polygon, corners.map(moved), corners.map(underneath));
    for (const corner of corners) {
      const twin = twinCorners[corner];
      if (twin === NONE || !polygonMask[cornerPolygons[twin]]) border.push(corner);
      else builder.continueEdge(cornerEdges[corner], moved(corner), moved(nextCorners[corner]));
    }
  });
  yield* inSteps(border.length, 0.8, 1, index => {
    const from = border[index];
    const to = nextCorners[from];
    const base = [cornerPoints[from], cornerPoints[to]];
    builder.addPolygon(
      cornerPolygons[from],
      [...base, moved(to), moved(from)],
      [...base, underneath(to), underneath(from)],
    );
  });
  return builder.finish().mesh;
}
