export const WORKGROUP_SIDE = 8;

/** The path tracer's entry point: next-event estimation with multiple importance sampling. */
export const INTEGRATOR_WGSL = /* wgsl */ `
const MAX_BOUNCES = 32u;
// Paths dimmer than this play Russian roulette.
const ROULETTE_THROUGHPUT = 0.4;
// After a scattering this wide, a pinpoint lamp in a polished surface would only be a firefly.
const WIDE_DENSITY = 2.0;
const CAUSTIC_ALPHA = 0.15;

// A pixel's random streams: one for the camera, then these for each bounce.
const LIGHT_STREAM = 1u;
const BSDF_STREAM = 2u;
const CHOICE_STREAM = 3u;
const LOBE_STREAM = 4u;
const STREAMS_PER_BOUNCE = 4u;

struct Path {
  ray: Ray,
  throughput: vec3f,
  radiance: vec3f,
  alpha: f32,
  // With which the ray was drawn.
  density: f32,
  blurred: bool,
  bounce: u32,
  reversedIndex: u32,
}

fn startPath(pixel: vec2u, seed: u32, sampleIndex: u32) -> Path {
  let reversedIndex = reverseBits(sampleIndex);
  let point = vec2f(pixel) + sobolPair(reversedIndex, seed);
  let direction = normalize(scene.topLeft + scene.pixelRight * point.x + scene.pixelDown * point.y);
  return Path(Ray(scene.eye, direction), vec3f(1.0), vec3f(0.0), 1.0, CERTAIN, false, 0u, reversedIndex);
}

// Shading normals must not carry light through the true surface.
fn sidesAgree(direction: vec3f, faceNormal: vec3f, localZ: f32) -> bool {
  return dot(direction, faceNormal) * localZ > 0.0;
}

// Follows the path to its next surface and scatters it there. False once it has ended.
fn extend(path: ptr<function, Path>, seed: u32) -> bool {
  let ray = (*path).ray;
  let index = (*path).reversedIndex;
  let streams = seed + (*path).bounce * STREAMS_PER_BOUNCE;
  let raySeed = hash(streams) ^ index;
  let hit = trace(ray, raySeed);
  if (HAS_AREA_LAMPS && (*path).bounce > 0u) {
    (*path).radiance += (*path).throughput * areaLampsAlong(ray, hit.distance, (*path).density);
  }
  if (hit.triangle == NONE) {
    if ((*path).bounce == 0u) { (*path).alpha = scene.backgroundAlpha; }
    let light = skyTowards(ray.direction);
    let weight = misWeight((*path).density, light.density * GROUP_CHANCE) * (*path).alpha;
    (*path).radiance += (*path).throughput * light.radiance * weight;
    return false;
  }

  let surface = surfaceAt(hit);
  if (HAS_EMITTERS) {
    let density = emitterDensity(surface, ray.direction, hit.distance) * GROUP_CHANCE;
    (*path).radiance += (*path).throughput * emissionAt(surface) * misWeight((*path).density, density);
  }

  let outside = dot(ray.direction, surface.faceNormal) < 0.0;
  let side = select(-1.0, 1.0, outside);
  let faceNormal = surface.faceNormal * side;
  // Near a silhouette the smooth normal can face away from the viewer; it is leant back.
  let lean = max(0.01 + dot(ray.direction, surface.normal) * side, 0.0);
  let frame = frameAround(normalize(surface.normal * side - ray.direction * lean));
  let bsdf = bsdfAt(surface, -ray.direction * frame, outside);
  let choices = sobolPair(index, streams + CHOICE_STREAM);

  if (GROUP_COUNT > 0u) {
    let origin = surface.position + faceNormal * surface.clearance;
    let light = sampleLight(origin, sobolPair(index, streams + LIGHT_STREAM), choices.x);
    var lit = bsdf;
    if (HAS_LAMPS && (*path).blurred && light.density >= CERTAIN * GROUP_CHANCE) {
      lit.alpha = max(lit.alpha, CAUSTIC_ALPHA);
    }
    let local = light.direction * frame;
    let scattering = scatter(lit, local);
    let weight = misWeight(light.density, scattering.density);
    let gain = (*path).throughput * scattering.value * light.light * weight;
    if (largest(gain) > 0.0 && sidesAgree(light.direction, faceNormal, local.z)) {
      let shadowRay = rayFrom(surface, light.direction);
      if (!occluded(shadowRay, light.distance * 0.9999, ~raySeed)) { (*path).radiance += gain; }
    }
  }

  let lobe = sobolPair(index, streams + LOBE_STREAM).x;
  let local = sampleBsdf(bsdf, sobolPair(index, streams + BSDF_STREAM), lobe);
  let direction = frame * local;
  let scattering = scatter(bsdf, local);
  let throughput = (*path).throughput * scattering.value / max(scattering.density, 1e-20);
  let survival = min(largest(throughput) / ROULETTE_THROUGHPUT, 1.0);
  (*path).ray = rayFrom(surface, direction);
  (*path).throughput = throughput / survival;
  (*path).density = scattering.density;
  (*path).blurred |= scattering.density < WIDE_DENSITY;
  (*path).bounce++;
  return (choices.y < survival) & ((*path).bounce <= MAX_BOUNCES) & sidesAgree(direction, faceNormal, local.z);
}

// By its bits, because a shader compiler may assume that no float is NaN.
fn isFinite(colour: vec3f) -> bool {
  return all((bitcast<vec3u>(colour) & vec3u(0x7f800000u)) != vec3u(0x7f800000u));
}

// A lane whose path has ended starts its pixel's next one at once, and never idles beside a long path.
@compute @workgroup_size(${WORKGROUP_SIDE}, ${WORKGROUP_SIDE})
fn main(@builtin(global_invocation_id) id: vec3u) {
  let pixel = vec2u(id.x, id.y + tile.top);
  if (pixel.x >= scene.width || pixel.y >= tile.bottom) { return; }
  let seed = hash(pixel.y * scene.width + pixel.x);
  let end = tile.firstSample + tile.sampleCount;
  let share = 1.0 / f32(end);
  var sum = vec4f(0.0);
  var sampleIndex = tile.firstSample;
  var path = startPath(pixel, seed, sampleIndex);
  while (sampleIndex < end) {
    if (!extend(&path, seed)) {
      sum += vec4f(select(vec3f(0.0), path.radiance * share, isFinite(path.radiance)), path.alpha);
      sampleIndex++;
      path = startPath(pixel, seed, sampleIndex);
    }
  }
  // The film holds means, so an image stopped in the middle of a pass is still right.
  let at = (pixel.y - tile.bandTop) * scene.width + pixel.x;
  let before = film[at];
  let colour = before.rgb * (f32(tile.firstSample) * share) + sum.rgb;
  film[at] = vec4f(colour, before.a + (sum.a - before.a * f32(tile.sampleCount)) / f32(end));
}
`;
