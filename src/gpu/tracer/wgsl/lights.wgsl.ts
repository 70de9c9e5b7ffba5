import { LIGHT_TYPES } from '@/document/model';

/** Sampling of lamps and emissive triangles, and the choice between them and the sky. */
export const LIGHTS_WGSL = /* wgsl */ `
${LIGHT_TYPES.map((type, kind) => `const ${type.toUpperCase()} = ${kind}u;`).join('\n')}

// Lamps, emitters and the sky are equally likely, since their powers do not compare.
const GROUP_COUNT = u32(HAS_LAMPS) + u32(HAS_EMITTERS) + u32(SAMPLES_SKY);
const GROUP_CHANCE = 1.0 / f32(max(GROUP_COUNT, 1u));
// The density of a direction that the other strategy could never find.
const CERTAIN = 1e15;

// The light is already divided by the chance of drawing it; the density only weighs strategies.
struct LightSample { direction: vec3f, distance: f32, light: vec3f, density: f32 }

// Veach 1997, the power heuristic.
fn misWeight(density: f32, otherDensity: f32) -> f32 {
  let ratio = min(otherDensity / max(density, 1e-20), CERTAIN);
  return 1.0 / (1.0 + ratio * ratio);
}

fn areaLampDensity(lamp: Lamp, direction: vec3f, distance: f32) -> f32 {
  let shownArea = length(cross(lamp.u, lamp.v)) * -dot(direction, lamp.forward);
  return distance * distance / max(shownArea, 1e-20);
}

fn sampleLamp(lamp: Lamp, position: vec3f, u: vec2f) -> LightSample {
  if (lamp.kind == DIRECTIONAL) { return LightSample(-lamp.forward, FAR, lamp.strength, CERTAIN); }
  var offset = lamp.position - position;
  if (lamp.kind == AREA) { offset += lamp.u * (u.x - 0.5) + lamp.v * (u.y - 0.5); }
  let distance = max(length(offset), 1e-9);
  let direction = offset / distance;
  if (lamp.kind == AREA) {
    let density = areaLampDensity(lamp, direction, distance);
    let light = select(vec3f(0.0), lamp.strength / density, dot(direction, lamp.forward) < 0.0);
    return LightSample(direction, distance, light, density / f32(scene.lampCount));
  }
  // The cone of KHR_lights_punctual.
  let fade = select(1.0, saturate(lamp.u.y - lamp.u.x * dot(direction, lamp.forward)), lamp.kind == SPOT);
  return LightSample(direction, distance, lamp.strength * (fade * fade / (distance * distance)), CERTAIN);
}

// Picks a lamp by how much of its light would arrive if nothing were in the way.
fn sampleLamps(position: vec3f, u: vec2f, firstChoice: f32) -> LightSample {
  var chosen = LightSample();
  var total = 0.0;
  var choice = firstChoice;
  for (var index = 0u; index < scene.lampCount; index++) {
    let candidate = sampleLamp(lamps[index], position, u);
    let weight = brightness(candidate.light);
    total += weight;
    let chance = weight / max(total, 1e-30);
    if (choice < chance) {
      chosen = candidate;
      choice = reuse(choice, 0.0, chance);
    } else {
      choice = reuse(choice, chance, 1.0);
    }
  }
  chosen.light *= total / max(brightness(chosen.light), 1e-30);
  return chosen;
}

// Area lamps block nothing and the camera does not see them, but scattered rays do.
fn areaLampsAlong(ray: Ray, limit: f32, rayDensity: f32) -> vec3f {
  var light = vec3f(0.0);
  for (var index = 0u; index < scene.lampCount; index++) {
    let lamp = lamps[index];
    let facing = dot(ray.direction, lamp.forward);
    if (lamp.kind != AREA || facing >= 0.0) { continue; }
    let distance = dot(lamp.position - ray.origin, lamp.forward) / facing;
    let offset = ray.origin + ray.direction * distance - lamp.position;
    let normal = cross(lamp.u, lamp.v);
    let across = vec2f(dot(cross(offset, lamp.v), normal), dot(cross(lamp.u, offset), normal));
    if (distance > 0.0 && distance < limit && all(abs(across) < vec2f(0.5 * dot(normal, normal)))) {
      let density = areaLampDensity(lamp, ray.direction, distance) / f32(scene.lampCount);
      light += lamp.strength * misWeight(rayDensity, density * GROUP_CHANCE);
    }
  }
  return light;
}

// Triangles are drawn by area times brightness, so the density needs no look-up by triangle.
fn emitterDensity(surface: Surface, direction: vec3f, distance: f32) -> f32 {
  let perArea = brightness(materials[surface.material].emission) / scene.emitterPower;
  return perArea * distance * distance / max(abs(dot(direction, surface.faceNormal)), 1e-9);
}

fn sampleEmitters(position: vec3f, u: vec2f) -> LightSample {
  var index = 0u;
  var range = vec2f(0.0, 1.0);
  for (var step = 1u << firstLeadingBit(max(scene.emitterCount - 1u, 1u)); step > 0u; step >>= 1u) {
    let probe = min(index + step, scene.emitterCount);
    let cumulative = emitters[probe - 1u].cumulative;
    let beyond = cumulative <= u.x;
    index = select(index, probe, beyond);
    range = select(vec2f(range.x, cumulative), vec2f(cumulative, range.y), beyond);
  }
  let weights = sqrt(reuse(u.x, range.x, range.y)) * vec2f(u.y, 1.0 - u.y);
  let surface = surfaceAt(Hit(0.0, emitters[index].triangle, emitters[index].instance, weights));
  let offset = rayFrom(surface, position - surface.position).origin - position;
  let distance = max(length(offset), 1e-9);
  let direction = offset / distance;
  let density = emitterDensity(surface, direction, distance);
  return LightSample(direction, distance, emissionAt(surface) * (opacityAt(surface) / density), density);
}

fn sampleLight(position: vec3f, u: vec2f, choice: f32) -> LightSample {
  let scaled = choice * f32(GROUP_COUNT);
  var chosen = LightSample();
  if (HAS_LAMPS && (GROUP_COUNT == 1u || scaled < 1.0)) {
    chosen = sampleLamps(position, u, scaled);
  } else if (HAS_EMITTERS && (!SAMPLES_SKY || scaled < f32(GROUP_COUNT) - 1.0)) {
    chosen = sampleEmitters(position, u);
  } else if (SAMPLES_SKY) {
    chosen = sampleSky(u);
  }
  chosen.light /= GROUP_CHANCE;
  chosen.density *= GROUP_CHANCE;
  return chosen;
}
`;
