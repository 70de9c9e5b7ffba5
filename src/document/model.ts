import type { Mesh } from '@/mesh/mesh';
import type { Quat, Rgb, Rgba, Transform, Vec2, Vec3 } from '@/types/geometry';
import type { EncodedImage, MapImage } from '@/types/image';
import type { Id } from '@/utils/ids';

// Every field here that holds an id or an image is declared in references.ts.

export const PROJECT_STATUSES = ['inProgress', 'finished', 'template'] as const;
export const FRAME_RATES = [24, 30, 60] as const;
export const LIGHT_TYPES = ['directional', 'point', 'spot', 'area'] as const;
export const MAP_CHANNELS = ['color', 'metallic', 'roughness', 'emission'] as const;
export const PROJECTIONS = ['uv', 'planar', 'box', 'cylindrical', 'spherical'] as const;
export const EASINGS = ['linear', 'easeIn', 'easeOut', 'easeInOut', 'constant'] as const;
export const AXES = ['x', 'y', 'z'] as const;

export type ProjectStatus = (typeof PROJECT_STATUSES)[number];
export type FrameRate = (typeof FRAME_RATES)[number];
export type LightType = (typeof LIGHT_TYPES)[number];
export type MapChannel = (typeof MAP_CHANNELS)[number];
export type Projection = (typeof PROJECTIONS)[number];
export type Easing = (typeof EASINGS)[number];
export type Axis = (typeof AXES)[number];

export interface Project {
  readonly id: Id;
  readonly name: string;
  readonly status: ProjectStatus;
  /** ISO 8601. */
  readonly createdAt: string;
  readonly modifiedAt: string;
  readonly fps: FrameRate;
  readonly frameStart: number;
  readonly frameEnd: number;
  readonly activeCameraId: Id | null;
}

export interface Environment {
  /** Lat-long. Its centre looks along −Z and its right half is +X. */
  readonly image: EncodedImage | null;
  /** The sky's radiance where there is no image. */
  readonly color: Rgb;
  /** Degrees about +Y. */
  readonly rotation: number;
  readonly intensity: number;
}

export interface Material {
  readonly id: Id;
  readonly name: string;
  readonly baseColor: Rgba;
  readonly metallic: number;
  readonly roughness: number;
  readonly emission: Rgb;
  readonly emissionStrength: number;
  /** 1 means no specular reflection. */
  readonly ior: number;
  readonly transmission: number;
  readonly shadowCatcher: boolean;
  /**
   * A map multiplies its value and repeats. Colour and emission are sRGB. Metallic is read from
   * blue and roughness from green, both linear, so grey images and glTF's packed one both work.
   */
  readonly maps: Readonly<Record<MapChannel, MapImage | null>>;
  readonly projection: Projection;
}

/** Shines along its node's −Z. */
export interface Light {
  readonly type: LightType;
  readonly color: Rgb;
  /** Irradiance for a directional light, candela for point and spot, radiance for an area. */
  readonly intensity: number;
  /** The whole cone, in degrees. */
  readonly spotAngle: number;
  /** The share of the cone's angle over which a spot fades out. */
  readonly spotBlend: number;
  /** An area light's rectangle along its X and Y. */
  readonly size: Vec2;
}

/** Looks along its node's −Z, on a sensor 24 mm high. */
export interface Camera {
  /** Millimetres. */
  readonly focalLength: number;
  readonly focusDistance: number;
  /** The f-stop. */
  readonly aperture: number;
  readonly dofEnabled: boolean;
}

/** Lengths are in the node's own space. */
export interface ModifierParams {
  mirror: { readonly axis: Axis; readonly weldDistance: number };
  /** Bevels the edges sharper than the angle, in degrees. */
  bevel: { readonly width: number; readonly segments: number; readonly angle: number };
  thicken: { readonly thickness: number };
  /** A grid of control points over the mesh's bounds, X fastest, and each one's offset. */
  lattice: { readonly resolution: Vec3; readonly offsets: readonly Vec3[] };
  shrinkwrap: { readonly targetId: Id | null; readonly offset: number };
}
export type ModifierType = keyof ModifierParams;
export type Modifier = {
  [Type in ModifierType]: {
    readonly id: Id;
    readonly type: Type;
    readonly enabled: boolean;
    readonly params: ModifierParams[Type];
  };
}[ModifierType];

/** Lengths are in the clone node's own space. */
export interface CloneParams {
  array: { readonly step: Vec3 };
  /** The sweep is in degrees. */
  radial: { readonly axis: Axis; readonly radius: number; readonly sweep: number };
  /** Within a box of this size, turned up to `turn` degrees and scaled by 1 ± `scaleSpread`. */
  random: {
    readonly seed: number;
    readonly size: Vec3;
    readonly turn: number;
    readonly scaleSpread: number;
  };
  /** On the points of another mesh. */
  point: { readonly targetId: Id | null };
}
export type CloneType = keyof CloneParams;
export type CloneSetup = {
  [Type in CloneType]: {
    readonly type: Type;
    readonly count: number;
    readonly sourceId: Id | null;
    readonly params: CloneParams[Type];
  };
}[CloneType];

/** A cubic Bézier outline in the XY plane: a start point, then three points a segment. */
export interface Curve {
  readonly points: readonly Vec2[];
  readonly closed: boolean;
}

interface NodeBase {
  readonly id: Id;
  readonly parentId: Id | null;
  readonly name: string;
  /** Sorts siblings. */
  readonly order: number;
  readonly locked: boolean;
  readonly hidden: boolean;
  readonly transform: Transform;
  readonly faceAlongPath: boolean;
}

export interface MeshNode extends NodeBase {
  readonly kind: 'mesh';
  readonly mesh: Mesh;
  /** By polygon slot. A null or missing entry is the plain grey material. */
  readonly materialIds: readonly (Id | null)[];
  /** In stack order. */
  readonly modifiers: readonly Modifier[];
  /** By the index of the mesh's morph target. A missing entry is 0. */
  readonly morphWeights: readonly number[];
  readonly subdivisionLevel: number;
  /** Edges sharper than this many degrees are shaded hard. */
  readonly smoothAngle: number;
  readonly curves: readonly Curve[];
  /** A guide to model against, never rendered or exported. */
  readonly reference: boolean;
}

export interface LightNode extends NodeBase {
  readonly kind: 'light';
  readonly light: Light;
}

export interface CameraNode extends NodeBase {
  readonly kind: 'camera';
  readonly camera: Camera;
}

export interface GroupNode extends NodeBase {
  readonly kind: 'group';
}

export interface CloneNode extends NodeBase {
  readonly kind: 'clone';
  readonly clone: CloneSetup;
}

export type SceneNode = MeshNode | LightNode | CameraNode | GroupNode | CloneNode;
export type NodeKind = SceneNode['kind'];

/** What can be keyed, and the type of each value. A morph is named by its target's name. */
export interface KeyValues {
  position: Vec3;
  rotation: Quat;
  scale: Vec3;
  visibility: boolean;
  'camera.focal': number;
  'camera.focus': number;
  'light.color': Rgb;
  'light.intensity': number;
  'material.baseColor': Rgba;
  'material.metallic': number;
  'material.roughness': number;
  'material.emission': Rgb;
  'material.emissionStrength': number;
  'material.ior': number;
  'material.transmission': number;
  [morph: `morph.${string}`]: number;
}
export type KeyProperty = keyof KeyValues;
export type KeyValue = KeyValues[KeyProperty];

export interface Keyframe {
  readonly id: Id;
  /** A material for the "material." properties, else a node. */
  readonly ownerId: Id;
  readonly property: KeyProperty;
  readonly frame: number;
  readonly value: KeyValue;
  /** Shapes the way from this key to the next. */
  readonly easing: Easing;
  /** A position key's Bézier handles, as offsets from its value in the parent's space. */
  readonly handleIn: Vec3 | null;
  readonly handleOut: Vec3 | null;
}

/** A whole project. Immutable: an edit makes a new one that shares what did not change. */
export interface StudioDocument {
  readonly project: Project;
  readonly environment: Environment;
  readonly nodes: ReadonlyMap<Id, SceneNode>;
  readonly materials: ReadonlyMap<Id, Material>;
  readonly keyframes: ReadonlyMap<Id, Keyframe>;
}

/** What reading a file gives: the document, and a sentence for each thing left out of it. */
export interface ReadResult {
  readonly doc: StudioDocument;
  readonly notices: readonly string[];
}
