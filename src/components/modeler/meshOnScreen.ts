import type { ViewportView } from '@/components/viewport/viewportTool';
import type { Mesh } from '@/mesh/mesh';
import { raycastMesh } from '@/mesh/raycast';
import type { Mat4, Vec3 } from '@/types/geometry';
import { boundsOfPoints, sizeOfBounds } from '@/utils/bounds';
import { asVec3, IDENTITY_MATRIX, mat4, vec3 } from '@/utils/math';

/** A mesh as one view shows it. Places are in the mesh's own space. */
export interface MeshOnScreen {
  readonly mesh: Mesh;
  /** For each point: x and y in layout points (NaN behind the eye), then its clip-space w. */
  readonly points: Float32Array;
  /** The nearest polygon under a spot on the screen. */
  polygonAt(x: number, y: number): number | null;
  /** Whether no polygon but `ownPolygon` stands between the eye and a place. */
  canSee(place: Vec3, ownPolygon?: number): boolean;
}

// A line of sight meets the polygons that a place lies on, so hits this close do not hide it.
const OWN_SURFACE_SHARE = 1e-4;

function projectPoints({ positions }: Mesh, toClip: Mat4, view: ViewportView): Float32Array {
  const points = new Float32Array(positions.length);
  for (let at = 0, end = positions.length; at < end; at += 3) {
    const x = positions[at];
    const y = positions[at + 1];
    const z = positions[at + 2];
    const w = toClip[3] * x + toClip[7] * y + toClip[11] * z + toClip[15];
    const half = w > 0 ? 0.5 / w : NaN;
    const across = toClip[0] * x + toClip[4] * y + toClip[8] * z + toClip[12];
    const up = toClip[1] * x + toClip[5] * y + toClip[9] * z + toClip[13];
    points[at] = (0.5 + across * half) * view.width;
    points[at + 1] = (0.5 - up * half) * view.height;
    points[at + 2] = w;
  }
  return points;
}

export function meshOnScreen(mesh: Mesh, matrix: Mat4, view: ViewportView): MeshOnScreen {
  const toClip = mat4.multiply(view.viewProjection, matrix);
  const fromClip = mat4.inverse(toClip);
  const bounds = boundsOfPoints(mesh.positions, IDENTITY_MATRIX);
  const tolerance = bounds ? OWN_SURFACE_SHARE * vec3.length(sizeOfBounds(bounds)) : 0;
  const unproject = (x: number, y: number, depth: number) =>
    asVec3(vec3.transformMat4([x, y, depth], fromClip));
  const castTowards = (origin: Vec3, target: Vec3) => {
    const direction = asVec3(vec3.subtract(target, origin));
    // Not vec3.normalize, which gives zero for the short vectors of a close-up.
    vec3.divScalar(direction, vec3.length(direction), direction);
    return raycastMesh(mesh, { origin, direction });
  };

  return {
    mesh,
    points: projectPoints(mesh, toClip, view),
    polygonAt(x, y) {
      const across = (2 * x) / view.width - 1;
      const up = 1 - (2 * y) / view.height;
      return castTowards(unproject(across, up, 0), unproject(across, up, 0.5))?.polygon ?? null;
    },
    canSee(place, ownPolygon) {
      const [across, up] = vec3.transformMat4(place, toClip);
      const eye = unproject(across, up, 0);
      const hit = castTowards(eye, place);
      if (!hit || hit.polygon === ownPolygon) return true;
      return hit.distance >= vec3.distance(eye, place) - tolerance;
    },
  };
}
