import { sceneBounds } from '@/document/evaluate';
import { framingCamera } from '@/document/framing';
import type { Material } from '@/document/model';
import { verticalFieldOfView, type EvaluatedScene, type MeshInstance } from '@/document/scene';
import { shadeMesh } from '@/mesh/shading';
import type { Rgb, Size } from '@/types/geometry';
import { Refusal } from '@/utils/errors';
import { asVec3, mat4, vec3 } from '@/utils/math';
import { asPart, type Task } from '@/utils/task';
import { planMapLayers, type MapLayers } from './mapLayers';
import type { Placement } from './mergePlacements';
import { packGeometry, type PackedGeometry } from './packGeometry';
import { packEmitters, packLamps, type EmitterTable } from './packLights';
import { mapsOf, packMaterials } from './packMaterials';
import type { ShaderFeatures } from './shader';
import { skyTableOf, type SkyTable } from './skyTable';
import { MAX_LAMPS } from './wgsl/bindings.wgsl';

export interface Shot extends Size {
  readonly scene: EvaluatedScene;
  readonly transparent: boolean;
}

export type BufferParts = readonly (Float32Array | Uint32Array)[];

/** Everything that the shader reads, in the order of its bindings. */
export interface PackedScene {
  readonly uniforms: readonly Float32Array[];
  readonly storage: readonly BufferParts[];
  readonly layers: MapLayers;
  readonly features: ShaderFeatures;
  readonly notices: readonly string[];
}

// Rounding the stack up lets similar scenes share a compiled shader.
const STACK_STEP = 16;

function* placeInstances(
  instances: readonly MeshInstance[],
): Task<{ placements: Placement[]; materials: Material[] }> {
  const placements: Placement[] = [];
  const materials: Material[] = [];
  const firstMaterials = new Map<readonly Material[], number>();
  for (const instance of instances) {
    const { matrix } = instance;
    const mesh = shadeMesh(instance.mesh, instance.smoothAngle);
    // A scale of zero leaves no inverse to carry rays or normals through.
    if (mesh.indices.length === 0 || !(Math.abs(mat4.determinant(matrix)) > 0)) continue;
    const firstMaterial = firstMaterials.get(instance.materials) ?? materials.length;
    if (firstMaterial === materials.length) materials.push(...instance.materials);
    firstMaterials.set(instance.materials, firstMaterial);
    placements.push({ mesh, matrix, firstMaterial });
    yield placements.length / instances.length;
  }
  return { placements, materials };
}

function packSettings(
  { scene, width, height, transparent }: Shot,
  { topTree, topNode }: PackedGeometry,
  emitters: EmitterTable,
  sky: SkyTable | null,
): Float32Array {
  const { camera, matrix } =
    scene.activeCamera ?? framingCamera(sceneBounds(scene), width / height);
  const pixelSize = (2 * Math.tan(verticalFieldOfView(camera) / 2)) / height;
  const right = vec3.scale(asVec3(matrix), pixelSize);
  const down = vec3.scale(asVec3(matrix, 4), -pixelSize);
  const left = vec3.addScaled(vec3.negate(asVec3(matrix, 8)), right, -width / 2);
  const { color, intensity, rotation } = scene.environment;
  const tint: Rgb = sky ? [1, 1, 1] : color;

  const floats = new Float32Array(32);
  const words = new Uint32Array(floats.buffer);
  floats.set(asVec3(matrix, 12), 0);
  words[3] = width;
  floats.set(vec3.addScaled(left, down, -height / 2), 4);
  words[7] = scene.lights.length;
  floats.set(right, 8);
  words[11] = emitters.count;
  floats.set([...down, emitters.power], 12);
  floats.set([...vec3.scale(tint, intensity), (rotation / 360) % 1], 16);
  if (sky) {
    words.set([sky.width, sky.height], 20);
    floats.set([sky.threshold, sky.weightScale], 22);
  }
  floats.set(topTree.gridLow, 24);
  words[27] = topNode;
  floats.set([...topTree.gridScale, transparent ? 0 : 1], 28);
  return floats;
}

function mayBeSeenThrough({ baseColor, maps: { color } }: Material): boolean {
  const mapHasAlpha = color !== null && (color.kind === 'tiled' || color.format !== 'jpeg');
  return baseColor[3] < 1 || mapHasAlpha;
}

export function* packScene(shot: Shot): Task<PackedScene> {
  const instances = shot.scene.instances.filter(instance => !instance.reference);
  const lights = shot.scene.lights.filter(({ light }) => light.intensity > 0);
  if (lights.length > MAX_LAMPS) {
    throw new Refusal(`A render can use ${MAX_LAMPS} lights, and this scene has ${lights.length}.`);
  }
  const { image, intensity } = shot.scene.environment;
  const { placements, materials } = yield* asPart(placeInstances(instances), 0, 0.15);
  const layers = planMapLayers(mapsOf(materials));
  const geometry = yield* asPart(packGeometry(placements), 0.15, 0.8);
  const emitters = yield* asPart(packEmitters(geometry.instances, materials), 0.8, 0.85);
  const sky = image && intensity > 0 ? yield* asPart(skyTableOf(image), 0.85, 1) : null;
  const rendered = { ...shot, scene: { ...shot.scene, instances, lights } };

  const notices: string[] = [];
  if (layers.scaledDown) {
    notices.push(`Maps were scaled down to ${layers.width} × ${layers.height} to fit in memory.`);
  }
  if (sky && image && (sky.width < image.width || sky.height < image.height)) {
    notices.push(`The environment was scaled down to ${sky.width} × ${sky.height}.`);
  }
  return {
    uniforms: [packSettings(rendered, geometry, emitters, sky), packLamps(lights)],
    storage: [
      geometry.nodes,
      geometry.triangles,
      geometry.vertices,
      [geometry.instanceTable],
      [packMaterials(materials, layers.maps)],
      [emitters.table],
      sky ? [sky.texels] : [],
    ],
    layers,
    notices,
    features: {
      STACK_SIZE: Math.ceil(geometry.stackSize / STACK_STEP) * STACK_STEP,
      HAS_INSTANCES: geometry.instanced,
      HAS_MAPS: layers.maps.length > 0,
      HAS_OPACITY: materials.some(mayBeSeenThrough),
      HAS_GLOSS: materials.some(one => one.ior > 1 || one.metallic > 0 || one.transmission > 0),
      HAS_GLASS: materials.some(one => one.transmission > 0),
      HAS_LAMPS: lights.length > 0,
      HAS_AREA_LAMPS: lights.some(({ light }) => light.type === 'area'),
      HAS_EMITTERS: emitters.count > 0,
      HAS_SKY_IMAGE: sky !== null,
      SAMPLES_SKY: sky !== null && sky.weightScale > 0,
    },
  };
}
