import { LIGHT_TYPES } from '@/document/model';

/** What arrives at a surface. It needs `PI`, and `packLighting` fills its buffer. */
export const LIGHTING_WGSL = /* wgsl */ `
const DIRECTIONAL = ${LIGHT_TYPES.indexOf('directional')}.0;
const SPOT = ${LIGHT_TYPES.indexOf('spot')}.0;
const AREA = ${LIGHT_TYPES.indexOf('area')}.0;

struct Light {
  position: vec3f,
  kind: f32,
  forward: vec3f,
  cosOuter: f32,
  halfRight: vec3f,
  cosInner: f32,
  halfUp: vec3f,
  power: vec3f,
}

struct Lighting {
  // The sky's mean radiance around +X, -X, +Y, -Y, +Z and -Z.
  sky: array<vec3f, 6>,
  // The cosine and sine of the sky's rotation.
  turn: vec2f,
  count: f32,
  lights: array<Light>,
}
@group(0) @binding(2) var<storage, read> lighting: Lighting;

struct Arrival {
  direction: vec3f,
  irradiance: vec3f,
  // How much a light's own size widens its highlight.
  spread: f32,
}

// An ambient cube (Mitchell et al. 2006, "Shading in Valve's Source Engine").
fn skyRadiance(world: vec3f) -> vec3f {
  let turn = lighting.turn;
  let local = vec3f(turn.x * world.x - turn.y * world.z, world.y, turn.y * world.x + turn.x * world.z);
  let weight = local * local;
  return weight.x * lighting.sky[select(0, 1, local.x < 0.0)]
    + weight.y * lighting.sky[select(2, 3, local.y < 0.0)]
    + weight.z * lighting.sky[select(4, 5, local.z < 0.0)];
}

fn edgeIrradiance(a: vec3f, b: vec3f) -> vec3f {
  let normal = cross(a, b);
  let sine = max(length(normal), 1e-9);
  return 0.5 * atan2(sine, dot(a, b)) * normal / sine;
}

// Lambert's irradiance vector of a polygon: exact while the panel is above the surface's horizon.
fn panelArrival(light: Light, toLight: vec3f) -> Arrival {
  let a = normalize(toLight - light.halfRight - light.halfUp);
  let b = normalize(toLight + light.halfRight - light.halfUp);
  let c = normalize(toLight + light.halfRight + light.halfUp);
  let d = normalize(toLight - light.halfRight + light.halfUp);
  let sum = edgeIrradiance(a, b) + edgeIrradiance(b, c) + edgeIrradiance(c, d) + edgeIrradiance(d, a);
  let size = max(length(sum), 1e-12);
  let inFront = f32(dot(toLight, light.forward) < 0.0);
  return Arrival(sum / size * sign(dot(sum, toLight)), light.power * size * inFront, sqrt(size / PI) / 2.0);
}

fn arrivalFrom(light: Light, place: vec3f) -> Arrival {
  if (light.kind == DIRECTIONAL) { return Arrival(-light.forward, light.power, 0.0); }
  let toLight = light.position - place;
  if (light.kind == AREA) { return panelArrival(light, toLight); }
  let direction = normalize(toLight);
  var falloff = 1.0 / max(dot(toLight, toLight), 1e-12);
  if (light.kind == SPOT) {
    let inside = dot(-direction, light.forward) - light.cosOuter;
    let cone = saturate(inside / max(light.cosInner - light.cosOuter, 1e-4));
    falloff *= cone * cone;
  }
  return Arrival(direction, light.power * falloff, 0.0);
}
`;
