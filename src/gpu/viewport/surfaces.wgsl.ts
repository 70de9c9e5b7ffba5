import { MICROFACET_WGSL } from '@/gpu/shaders/microfacet.wgsl';
import { TONE_MAP_WGSL } from '@/gpu/shaders/toneMap.wgsl';
import { LIGHTING_WGSL } from './lighting.wgsl';
import { VIEW_WGSL } from './view.wgsl';

export const SURFACES_WGSL = /* wgsl */ `
${VIEW_WGSL}
${MICROFACET_WGSL}
${TONE_MAP_WGSL}
${LIGHTING_WGSL}

@group(0) @binding(1) var<storage, read> placements: array<mat4x4f>;

struct Material {
  baseColor: vec4f,
  emission: vec3f,
  metallic: f32,
  roughness: f32,
  ior: f32,
  transmission: f32,
}
@group(1) @binding(0) var<uniform> material: Material;
@group(1) @binding(1) var mapSampler: sampler;
@group(1) @binding(2) var colorMap: texture_2d<f32>;
@group(1) @binding(3) var metallicMap: texture_2d<f32>;
@group(1) @binding(4) var roughnessMap: texture_2d<f32>;
@group(1) @binding(5) var emissionMap: texture_2d<f32>;

// A faint lamp at the eye, so that a side which no light reaches can still be worked on.
const WORK_LIGHT = 0.4;
// A mirror would show a light with no size as nothing at all.
const MIN_HIGHLIGHT_ALPHA = 0.02;
const GLASS_OPACITY = 0.16;

struct Varyings {
  @builtin(position) clip: vec4f,
  @location(0) place: vec3f,
  @location(1) normal: vec3f,
  @location(2) uv: vec2f,
}

@vertex fn vertexMain(
  @builtin(instance_index) instance: u32,
  @location(0) position: vec3f,
  @location(1) normal: vec3f,
  @location(2) uv: vec2f,
) -> Varyings {
  let m = placements[instance];
  let place = m * vec4f(position, 1.0);
  // The cofactor matrix keeps a normal on the side that the winding faces, mirrored or not.
  let cofactor = mat3x3f(cross(m[1].xyz, m[2].xyz), cross(m[2].xyz, m[0].xyz), cross(m[0].xyz, m[1].xyz));
  return Varyings(view.viewProjection * place, place.xyz, normalize(cofactor * normal), vec2f(uv.x, 1.0 - uv.y));
}

struct Surface {
  normal: vec3f,
  toEye: vec3f,
  base: vec3f,
  diffuse: vec3f,
  metallic: f32,
  alpha: f32,
}

fn reflectance(surface: Surface, cosine: f32) -> vec3f {
  let coat = vec3f(fresnelDielectric(cosine, material.ior));
  return mix(coat, fresnelSchlick(surface.base, cosine), surface.metallic);
}

fn reflected(surface: Surface, arrival: Arrival) -> vec3f {
  let nDotL = dot(surface.normal, arrival.direction);
  if (nDotL <= 0.0) { return vec3f(); }
  let halfway = normalize(surface.toEye + arrival.direction);
  let alpha = clamp(surface.alpha + arrival.spread, MIN_HIGHLIGHT_ALPHA, 1.0);
  let nDotV = max(dot(surface.normal, surface.toEye), 1e-3);
  let lobe = distributionGgx(dot(surface.normal, halfway), alpha) * visibilitySmith(nDotV, nDotL, alpha);
  let fresnel = reflectance(surface, dot(surface.toEye, halfway));
  return (surface.diffuse / PI * (1.0 - fresnel) + fresnel * lobe) * arrival.irradiance * nDotL;
}

fn reflectedSky(surface: Surface) -> vec3f {
  // A rough surface has no sharp grazing reflection, and gathers around its normal.
  let cosine = mix(saturate(dot(surface.normal, surface.toEye)), 1.0, sqrt(surface.alpha) * 0.7);
  let fresnel = reflectance(surface, cosine);
  let mirrored = normalize(mix(reflect(-surface.toEye, surface.normal), surface.normal, surface.alpha));
  return surface.diffuse * (1.0 - fresnel) * skyRadiance(surface.normal) + fresnel * skyRadiance(mirrored);
}

@fragment fn fragmentMain(in: Varyings, @builtin(front_facing) front: bool) -> @location(0) vec4f {
  let base = material.baseColor * textureSample(colorMap, mapSampler, in.uv);
  let metallic = material.metallic * textureSample(metallicMap, mapSampler, in.uv).b;
  let roughness = material.roughness * textureSample(roughnessMap, mapSampler, in.uv).g;
  let emission = material.emission * textureSample(emissionMap, mapSampler, in.uv).rgb;
  let surface = Surface(
    normalize(in.normal) * select(-1.0, 1.0, front),
    towardsEye(in.place),
    base.rgb,
    base.rgb * (1.0 - metallic),
    metallic,
    ggxAlpha(roughness),
  );

  var radiance = emission + reflectedSky(surface);
  radiance += reflected(surface, Arrival(surface.toEye, vec3f(WORK_LIGHT), 0.5));
  for (var light = 0u; light < u32(lighting.count); light++) {
    radiance += reflected(surface, arrivalFrom(lighting.lights[light], in.place));
  }

  // Glass is shown as a tinted film that thickens towards its rim. Only the tracer refracts.
  let rim = pow(1.0 - saturate(dot(surface.normal, surface.toEye)), 3.0);
  let film = mix(GLASS_OPACITY, 0.8, max(rim, roughness * 0.6));
  let opacity = mix(1.0, film, material.transmission * (1.0 - metallic));
  return vec4f(displayColour(radiance), base.a * opacity);
}
`;
