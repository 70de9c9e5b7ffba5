import type { Bounds, Mat4 } from '@/types/geometry';
import { boundsOfPoints, unionOfBounds } from '@/utils/bounds';
import type { Id } from '@/utils/ids';
import { composeMatrix, decomposeMatrix, IDENTITY_MATRIX, mat4 } from '@/utils/math';
import { memoByIdentity } from '@/utils/memo';
import { posedAt } from './animation';
import { copiesOf } from './clones';
import { PLAIN_MATERIAL } from './create';
import type { MeshNode, SceneNode, StudioDocument } from './model';
import type { EvaluatedScene, MeshInstance, PlacedCamera, PlacedLight } from './scene';
import { shapeOf } from './shape';
import { childrenOf, lineageOf } from './tree';

const placements = new WeakMap<SceneNode['transform'], { parent: Mat4; world: Mat4 }>();

/** The same matrix object for as long as neither the node nor its parents move. */
function placeIn(parent: Mat4, { transform }: SceneNode): Mat4 {
  const known = placements.get(transform);
  if (known?.parent === parent) return known.world;
  const world = mat4.multiply(parent, composeMatrix(transform));
  placements.set(transform, { parent, world });
  return world;
}

export function worldMatrix(doc: StudioDocument, nodeId: Id | null, frame: number): Mat4 {
  return lineageOf(posedAt(doc, frame), nodeId).reduceRight(placeIn, IDENTITY_MATRIX);
}

const slotCount = memoByIdentity(
  (slots: Uint16Array) => slots.reduce((most, slot) => Math.max(most, slot), 0) + 1,
);

function instanceOf(doc: StudioDocument, node: MeshNode, matrix: Mat4): MeshInstance {
  const mesh = shapeOf(doc, node);
  const materials = Array.from(
    { length: slotCount(mesh.polygonSlots) },
    (_, slot) => doc.materials.get(node.materialIds[slot] ?? '') ?? PLAIN_MATERIAL,
  );
  return {
    nodeId: node.id,
    mesh,
    matrix,
    materials,
    smoothAngle: node.smoothAngle,
    reference: node.reference,
  };
}

const evaluatePosed = memoByIdentity((doc: StudioDocument): EvaluatedScene => {
  const instances: MeshInstance[] = [];
  const lights: PlacedLight[] = [];
  const cameras: PlacedCamera[] = [];
  let activeCamera: PlacedCamera | null = null;

  const visit = (parentId: Id | null, parent: Mat4, parentShown: boolean): void => {
    for (const node of childrenOf(doc, parentId)) {
      const matrix = placeIn(parent, node);
      const shown = parentShown && !node.hidden;
      if (node.kind === 'mesh' && shown) instances.push(instanceOf(doc, node, matrix));
      if (node.kind === 'light' && shown)
        lights.push({ nodeId: node.id, light: node.light, matrix });
      if (node.kind === 'clone' && shown) {
        for (const copy of copiesOf(doc, node)) {
          const instance = instanceOf(doc, copy.source, mat4.multiply(matrix, copy.matrix));
          instances.push({ ...instance, nodeId: node.id });
        }
      }
      if (node.kind === 'camera') {
        const rigid = composeMatrix({ ...decomposeMatrix(matrix), scale: [1, 1, 1] });
        const placed = { nodeId: node.id, camera: node.camera, matrix: rigid };
        if (shown) cameras.push(placed);
        if (node.id === doc.project.activeCameraId) activeCamera = placed;
      }
      visit(node.id, matrix, shown);
    }
  };
  visit(null, IDENTITY_MATRIX, true);
  return { instances, lights, cameras, activeCamera, environment: doc.environment };
});

/** What the viewport, the tracer and the thumbnails all draw. */
export function evaluate(doc: StudioDocument, frame: number): EvaluatedScene {
  return evaluatePosed(posedAt(doc, frame));
}

const placedBounds = memoByIdentity((positions: Float32Array) =>
  memoByIdentity((matrix: Mat4) => boundsOfPoints(positions, matrix)),
);

/** Of the meshes alone; null if there are none. */
export function sceneBounds({ instances }: Pick<EvaluatedScene, 'instances'>): Bounds | null {
  return instances.reduce<Bounds | null>(
    (bounds, { mesh, matrix }) => unionOfBounds(bounds, placedBounds(mesh.positions)(matrix)),
    null,
  );
}
