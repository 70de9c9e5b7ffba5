import { evaluate, sceneBounds } from '@/document/evaluate';
import type { StudioDocument } from '@/document/model';
import { imagesOf } from '@/document/references';
import type { MeshInstance } from '@/document/scene';
import { isClosed, volumeOf } from '@/mesh/measure';
import { polygonCount, triangleCount } from '@/mesh/mesh';
import { sizeOfBounds } from '@/utils/bounds';
import { mat4 } from '@/utils/math';

/** What `studio info` prints. Geometry is measured in the evaluated scene at its first frame. */
export function describeDocument(doc: StudioDocument): object {
  const { fps, frameStart, frameEnd, activeCameraId } = doc.project;
  const scene = evaluate(doc, frameStart);
  const { instances } = scene;
  const bounds = sceneBounds(scene);
  const total = (measure: (instance: MeshInstance) => number): number =>
    instances.reduce((sum, instance) => sum + measure(instance), 0);
  return {
    nodes: Array.from(doc.nodes.values(), ({ id, parentId, name, kind }) => ({
      id,
      parentId,
      name,
      kind,
    })),
    keyframes: Array.from(doc.keyframes.values(), ({ ownerId, property, frame }) => ({
      nodeId: ownerId,
      property,
      frame,
    })),
    fps,
    frameStart,
    frameEnd,
    activeCameraId,
    materials: doc.materials.size,
    textures: imagesOf(doc).length,
    polygons: total(({ mesh }) => polygonCount(mesh)),
    triangles: total(({ mesh }) => triangleCount(mesh)),
    size: bounds ? sizeOfBounds(bounds) : [0, 0, 0],
    volume: total(({ mesh, matrix }) => volumeOf(mesh) * Math.abs(mat4.determinant(matrix))),
    closed: instances.length > 0 && instances.every(({ mesh }) => isClosed(mesh)),
  };
}
