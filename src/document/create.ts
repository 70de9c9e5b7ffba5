import type { Mesh } from '@/mesh/mesh';
import { newId } from '@/utils/ids';
import { IDENTITY_TRANSFORM } from '@/utils/math';
import type {
  Camera,
  CameraNode,
  Environment,
  GroupNode,
  Light,
  LightNode,
  LightType,
  Material,
  MeshNode,
  StudioDocument,
} from './model';

export const BLACK_SKY: Environment = { image: null, color: [0, 0, 0], rotation: 0, intensity: 1 };
export const SOFT_SKY: Environment = { ...BLACK_SKY, color: [0.32, 0.33, 0.35] };

/** What a polygon with no material shows. It is in no document. */
export const PLAIN_MATERIAL: Material = {
  id: 'plain',
  name: 'Material',
  baseColor: [0.7, 0.7, 0.7, 1],
  metallic: 0,
  roughness: 0.5,
  emission: [0, 0, 0],
  emissionStrength: 1,
  ior: 1.5,
  transmission: 0,
  shadowCatcher: false,
  maps: { color: null, metallic: null, roughness: null, emission: null },
  projection: 'uv',
};

export const DEFAULT_CAMERA: Camera = {
  focalLength: 35,
  focusDistance: 5,
  aperture: 2.8,
  dofEnabled: false,
};

// Each lights a surface a few metres away about as brightly as the others.
const DEFAULT_INTENSITY: Record<LightType, number> = {
  directional: 2.6,
  point: 15,
  spot: 20,
  area: 15,
};

export function defaultLight(type: LightType): Light {
  const intensity = DEFAULT_INTENSITY[type];
  return { type, color: [1, 1, 1], intensity, spotAngle: 45, spotBlend: 0.2, size: [1, 1] };
}

type NodeFields = Partial<Omit<GroupNode, 'kind'>>;

export function createGroupNode(name: string, fields: NodeFields = {}): GroupNode {
  return {
    kind: 'group',
    id: newId(),
    parentId: null,
    name,
    order: 0,
    locked: false,
    hidden: false,
    transform: IDENTITY_TRANSFORM,
    faceAlongPath: false,
    ...fields,
  };
}

export function createMeshNode(name: string, mesh: Mesh, fields: Partial<MeshNode> = {}): MeshNode {
  return {
    ...createGroupNode(name),
    kind: 'mesh',
    mesh,
    materialIds: [],
    modifiers: [],
    morphWeights: [],
    subdivisionLevel: 0,
    smoothAngle: 30,
    curves: [],
    reference: false,
    ...fields,
  };
}

export function createLightNode(name: string, light: Light, fields?: NodeFields): LightNode {
  return { ...createGroupNode(name, fields), kind: 'light', light };
}

export function createCameraNode(name: string, camera: Camera, fields?: NodeFields): CameraNode {
  return { ...createGroupNode(name, fields), kind: 'camera', camera };
}

export function createMaterial(fields: Partial<Material> = {}): Material {
  return { ...PLAIN_MATERIAL, id: newId(), ...fields };
}

/** No nodes, in a black world. */
export function createEmptyDocument(name: string): StudioDocument {
  const now = new Date().toISOString();
  return {
    project: {
      id: newId(),
      name,
      status: 'inProgress',
      createdAt: now,
      modifiedAt: now,
      fps: 24,
      frameStart: 0,
      frameEnd: 120,
      activeCameraId: null,
    },
    environment: BLACK_SKY,
    nodes: new Map(),
    materials: new Map(),
    keyframes: new Map(),
  };
}
