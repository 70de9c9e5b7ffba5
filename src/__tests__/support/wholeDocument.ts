import {
  DEFAULT_CAMERA,
  createCameraNode,
  createEmptyDocument,
  createGroupNode,
  createLightNode,
  createMaterial,
  createMeshNode,
  defaultLight,
} from '@/document/create';
import {
  EASINGS,
  LIGHT_TYPES,
  type CloneSetup,
  type KeyProperty,
  type KeyValues,
  type Keyframe,
  type SceneNode,
  type StudioDocument,
} from '@/document/model';
import { identifyImage } from '@/formats/image';
import { meshFromPolygons, type Mesh } from '@/mesh/mesh';
import { nodeImages } from '@/services/images/nodeImages.node';
import type { EncodedImage } from '@/types/image';
import { newId } from '@/utils/ids';

export async function greyImage(level: number): Promise<EncodedImage> {
  const data = new Uint8Array(2 * 3 * 4).fill(level);
  return identifyImage(await nodeImages.encodePng({ width: 2, height: 3, data }));
}

const awkward = (count: number) =>
  Float32Array.from({ length: count }, (_, at) => Math.sin(at + 1));
const byId = <Item extends { id: string }>(items: Item[]) => new Map(items.map(i => [i.id, i]));

function pyramid(): Mesh {
  const points = [0, 0, -0, 1 / 3, 0, 0, 1, 1e-20, 1, 0, 0, 12345.678, 0.5, 3e12, 0.5];
  const polygons = [
    [0, 1, 2, 3],
    [0, 4, 1],
    [1, 4, 2],
    [2, 4, 3],
    [3, 4, 0],
  ];
  return {
    ...meshFromPolygons(points, polygons, awkward(32)),
    cornerNormals: awkward(48),
    polygonSlots: Uint16Array.of(2, 0, 1, 2, 0),
    creases: { points: Uint32Array.of(0, 4, 1, 2), sharpness: Float32Array.of(1, 1 / 7) },
    morphTargets: [
      { name: 'Smile: "wide"', deltas: awkward(15) },
      { name: '', deltas: new Float32Array(15) },
    ],
  };
}

const KEYED: KeyValues = {
  position: [1, 2, 1 / 3],
  rotation: [0, 0.6, 0, 0.8],
  scale: [1, -1, 2],
  visibility: true,
  'camera.focal': 50,
  'camera.focus': 1e-7,
  'light.color': [1, 0.5, 0],
  'light.intensity': 1e21,
  'material.baseColor': [1, 0, 0, 0.5],
  'material.metallic': 1,
  'material.roughness': 0,
  'material.emission': [0, 1, 0],
  'material.emissionStrength': 4,
  'material.ior': 1.33,
  'material.transmission': 0.25,
  'morph.Smile: "wide"': 0.75,
};

/** Uses every kind of node, modifier, clone, light, map and key, with awkward names and numbers. */
export async function wholeDocument(): Promise<StudioDocument> {
  const [color, packed, emission] = await Promise.all([10, 20, 30].map(greyImage));
  const sky = new TextEncoder().encode('#?RADIANCE\nFORMAT=32-bit_rle_rgbe\n\n-Y 1 +X 2\nabcdabcd');
  const painted = createMaterial({
    name: 'Paint ❤',
    baseColor: [0.1, 0.2, 1 / 3, 0.9],
    emission: [1, 0.5, 0],
    shadowCatcher: true,
    projection: 'box',
    maps: { color, metallic: packed, roughness: packed, emission },
  });
  const glass = createMaterial({ name: 'Paint ♻', transmission: 1, ior: 1.52 });
  const group = createGroupNode('Materials', {
    order: -1.5,
    locked: true,
    faceAlongPath: true,
    transform: {
      position: [0.1 + 0.2, -0, 1e-9],
      rotation: [0.1, 0.7, 0.5, 0.5],
      scale: [1, -2, 3],
    },
  });
  const mesh = pyramid();
  const twin = createMeshNode('Mesh', mesh, { parentId: group.id, hidden: true, reference: true });
  const model = createMeshNode('1st "model"\n\\', mesh, {
    parentId: twin.id,
    materialIds: [painted.id, null, glass.id],
    morphWeights: [0.25, 1],
    subdivisionLevel: 2,
    smoothAngle: 45,
    curves: [
      {
        points: [
          [0, 0],
          [1, 0],
          [1, 1],
          [0, 1 / 3],
        ],
        closed: true,
      },
    ],
    modifiers: [
      { id: newId(), enabled: true, type: 'mirror', params: { axis: 'z', weldDistance: 1e-4 } },
      {
        id: newId(),
        enabled: false,
        type: 'bevel',
        params: { width: 0.1, segments: 2, angle: 30 },
      },
      { id: newId(), enabled: true, type: 'thicken', params: { thickness: -0.02 } },
      {
        id: newId(),
        enabled: true,
        type: 'lattice',
        params: { resolution: [2, 2, 2], offsets: Array.from({ length: 8 }, (_, i) => [i, 0, 1]) },
      },
      { id: newId(), enabled: true, type: 'shrinkwrap', params: { targetId: twin.id, offset: 0 } },
    ],
  });
  const triangle = meshFromPolygons(awkward(9), [[0, 1, 2]]);
  const of = { count: 3, sourceId: model.id };
  const clones: CloneSetup[] = [
    { ...of, type: 'array', params: { step: [1, 0, 0] } },
    { ...of, type: 'radial', params: { axis: 'y', radius: 2, sweep: 270 } },
    { ...of, type: 'random', params: { seed: 7, size: [1, 2, 3], turn: 90, scaleSpread: 0.5 } },
    { ...of, type: 'point', sourceId: null, params: { targetId: twin.id } },
  ];
  const camera = createCameraNode('Camera', { ...DEFAULT_CAMERA, dofEnabled: true });
  const lights = LIGHT_TYPES.map(type => createLightNode('Light', defaultLight(type)));
  const nodes: SceneNode[] = [
    group,
    twin,
    model,
    camera,
    createMeshNode('Triangle', triangle, { materialIds: [glass.id] }),
    createMeshNode('Triangle', triangle, { parentId: lights[0].id }),
    createMeshNode('Empty', meshFromPolygons([], [])),
    ...lights,
    ...clones.map(clone => ({ ...createGroupNode('Clones'), kind: 'clone' as const, clone })),
  ];
  const owners: Record<string, { id: string }> = { camera, light: lights[0], material: glass };
  const keyframes = (Object.keys(KEYED) as KeyProperty[]).map((property, at): Keyframe => ({
    id: newId(),
    ownerId: (owners[property.split('.')[0]] ?? model).id,
    property,
    frame: at * 3,
    value: KEYED[property],
    easing: EASINGS[at % EASINGS.length],
    handleIn: property === 'position' ? [-1, 0, 0.5] : null,
    handleOut: property === 'position' ? [1, 0, 0] : null,
  }));
  const { project } = createEmptyDocument('Everything');
  return {
    project: { ...project, status: 'template', fps: 60, frameStart: 3, activeCameraId: camera.id },
    environment: { image: identifyImage(sky), color: [0.1, 0.2, 0.3], rotation: 33, intensity: 2 },
    nodes: byId(nodes),
    materials: byId([painted, glass]),
    keyframes: byId(keyframes),
  };
}
