import { adjacencyOf } from '@/mesh/adjacency';
import {
  meshFromPolygons,
  pointCount,
  polygonCount,
  type ElementMode,
  type ElementSelection,
  type Mesh,
} from '@/mesh/mesh';
import { triangulate } from '@/mesh/triangulate';
import { cross, lengthOf, subtract } from '@/mesh/vectors';
import { cornerPosition } from '@/modeling/kernels/corners';
import { convertSelection } from '@/modeling/selection';
import { runTool, TOOLS } from '@/modeling/tools';
import type { MeshEdit, ParameterValues } from '@/modeling/tools/tool';
import type { Vec3 } from '@/types/geometry';
import { asVec3 } from '@/utils/math';
import { runToEnd } from '@/utils/task';

export function applyTool(
  id: string,
  mesh: Mesh,
  selection: ElementSelection,
  values: ParameterValues = {},
): MeshEdit {
  return runToEnd(
    runTool(
      TOOLS.find(tool => tool.id === id)!,
      { mesh, selection, values },
    ),
  );
}

export function select(mode: ElementMode, ...indices: number[]): ElementSelection {
  return { mode, indices: Uint32Array.from(new Set(indices)).sort() };
}

export function pointsOf(mesh: Mesh, values = mesh.positions): Vec3[] {
  return Array.from({ length: pointCount(mesh) }, (_, point) => asVec3(values, 3 * point));
}

/** The elements whose points all pass a test. */
export function selectWhere(
  mesh: Mesh,
  mode: ElementMode,
  test: (position: Vec3) => boolean,
): ElementSelection {
  const points = pointsOf(mesh).flatMap((position, point) => (test(position) ? [point] : []));
  return convertSelection(mesh, select('point', ...points), mode);
}

/** Points − edges + polygons: 2 for a ball, 0 for a ring, 1 for a sheet. */
export function eulerNumber(mesh: Mesh): number {
  return pointCount(mesh) - adjacencyOf(mesh).edgeCount + polygonCount(mesh);
}

export function triangleAreas(mesh: Mesh): number[] {
  const { corners, polygons } = triangulate(mesh);
  return Array.from(polygons, (_, triangle) => {
    const [a, b, c] = [0, 1, 2].map(step => cornerPosition(mesh, corners[3 * triangle + step]));
    return lengthOf(cross(subtract(b, a), subtract(c, a))) / 2;
  });
}

export function areaOf(mesh: Mesh): number {
  return triangleAreas(mesh).reduce((sum, area) => sum + area, 0);
}

/** Three unit squares in the XY plane, with an inside corner at (1, 1). */
export const L_OUTLINE = [2, 0, 0, 2, 1, 0, 1, 1, 0, 1, 2, 0, 0, 2, 0, 0, 0, 0];

/** The L from z = 0 to z = 1. Polygon 0 is its front. */
export function lPrism(): Mesh {
  const back = [0, 1, 2, 3, 4, 5];
  const walls = back.map(at => [at, (at + 1) % 6, ((at + 1) % 6) + 6, at + 6]);
  return meshFromPolygons(
    [...L_OUTLINE, ...L_OUTLINE.map((value, at) => (at % 3 === 2 ? 1 : value))],
    [back.map(at => at + 6), [...back].reverse(), ...walls],
  );
}
