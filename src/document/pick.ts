import { raycastMesh } from '@/mesh/raycast';
import type { Ray } from '@/types/geometry';
import { asVec3, mat4, vec3 } from '@/utils/math';
import type { EvaluatedScene, MeshInstance } from './scene';

export interface SceneHit {
  readonly instance: MeshInstance;
  /** In the instance's evaluated mesh. */
  readonly polygon: number;
  /** In lengths of the ray's direction. */
  readonly distance: number;
}

/** The nearest surface along a world-space ray. */
export function pickScene(scene: EvaluatedScene, ray: Ray): SceneHit | null {
  let nearest: SceneHit | null = null;
  for (const instance of scene.instances) {
    if (mat4.determinant(instance.matrix) === 0) continue;
    const toLocal = mat4.inverse(instance.matrix);
    // The direction is not normalised, so that distances compare between instances.
    const hit = raycastMesh(instance.mesh, {
      origin: asVec3(vec3.transformMat4(ray.origin, toLocal)),
      direction: asVec3(vec3.transformMat4Upper3x3(ray.direction, toLocal)),
    });
    if (hit && (!nearest || hit.distance < nearest.distance)) {
      nearest = { instance, polygon: hit.polygon, distance: hit.distance };
    }
  }
  return nearest;
}
