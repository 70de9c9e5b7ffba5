export const MAX_LAMPS = 512;

/** What the integrator reads and writes. The modules one folder up pack these layouts. */
export const BINDINGS_WGSL = /* wgsl */ `
const NONE = 0xffffffffu;
const FAR = 1e30;

struct Ray { origin: vec3f, direction: vec3f }

struct Scene {
  // The image plane one unit ahead of the eye.
  eye: vec3f, width: u32,
  topLeft: vec3f, lampCount: u32,
  pixelRight: vec3f, emitterCount: u32,
  pixelDown: vec3f, emitterPower: f32,
  skyTint: vec3f, skyTurns: f32,
  skySize: vec2u, skyThreshold: f32, skyWeight: f32,
  // The grid of the tree over the instances.
  gridLow: vec3f, topNode: u32,
  gridScale: vec3f, backgroundAlpha: f32,
}

struct Tile { bandTop: u32, top: u32, bottom: u32, firstSample: u32, sampleCount: u32 }

// Both matrices are transposed: a row vector times one gives the moved point.
struct Instance {
  toLocal: mat3x4f,
  toWorld: mat3x4f,
  gridLow: vec3f, firstNode: u32,
  gridScale: vec3f, firstTriangle: u32,
  firstVertex: u32, firstMaterial: u32,
}

struct Vertex { position: vec3f, u: f32, normal: vec3f, v: f32 }

struct Material {
  colour: vec3f, opacity: f32,
  emission: vec3f, metallic: f32,
  roughness: f32, ior: f32, transmission: f32,
  // Colour, metallic, roughness and emission; negative where there is no map.
  layers: vec4i,
}

// A spot keeps its fade in u.xy, and an area its two sides in u and v.
struct Lamp { position: vec3f, kind: u32, strength: vec3f, forward: vec3f, u: vec3f, v: vec3f }

struct Emitter { cumulative: f32, instance: u32, triangle: u32 }

@group(0) @binding(0) var<uniform> scene: Scene;
@group(0) @binding(1) var<uniform> lamps: array<Lamp, ${MAX_LAMPS}>;
@group(0) @binding(2) var<storage> nodes: array<vec4u>;
// Three vertices and a material slot.
@group(0) @binding(3) var<storage> triangles: array<vec4u>;
@group(0) @binding(4) var<storage> vertices: array<Vertex>;
@group(0) @binding(5) var<storage> instances: array<Instance>;
@group(0) @binding(6) var<storage> materials: array<Material>;
@group(0) @binding(7) var<storage> emitters: array<Emitter>;
@group(0) @binding(8) var<storage> sky: array<vec4f>;
@group(0) @binding(9) var colourMaps: texture_2d_array<f32>;
@group(0) @binding(10) var dataMaps: texture_2d_array<f32>;
@group(0) @binding(11) var mapSampler: sampler;

@group(1) @binding(0) var<uniform> tile: Tile;
@group(1) @binding(1) var<storage, read_write> film: array<vec4f>;

fn largest(values: vec3f) -> f32 { return max(values.x, max(values.y, values.z)); }
fn brightness(colour: vec3f) -> f32 { return colour.r + colour.g + colour.b; }
`;
