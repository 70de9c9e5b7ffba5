import { TONE_MAP_WGSL } from '@/gpu/shaders/toneMap.wgsl';
import { GUTTERS_WGSL } from './gutters.wgsl';
import { MAP_SPACE_WGSL } from './passes';

/** Draws an old map, times a value, through triangles that have both its UVs and the new ones. */
export const BAKE_WGSL = /* wgsl */ `
${MAP_SPACE_WGSL}
${TONE_MAP_WGSL}
struct Bake {
  value: vec3f,
  // Of a grey map. Negative for a colour map, which is sampled through an sRGB view.
  component: f32,
}

@group(0) @binding(0) var<uniform> bake: Bake;
@group(0) @binding(1) var oldMap: texture_2d<f32>;
@group(0) @binding(2) var repeating: sampler;

struct Corner {
  @builtin(position) position: vec4f,
  @location(0) oldUv: vec2f,
}

@vertex fn place(@location(0) newUv: vec2f, @location(1) oldUv: vec2f) -> Corner {
  return Corner(mapPosition(newUv), oldUv);
}

@fragment fn carry(corner: Corner) -> @location(0) vec4f {
  let old = textureSampleLevel(oldMap, repeating, vec2f(corner.oldUv.x, 1.0 - corner.oldUv.y), 0.0);
  if (bake.component < 0.0) { return vec4f(linearToSrgb(old.rgb * bake.value), old.a); }
  return vec4f(old[u32(bake.component)] * bake.value, 1.0);
}
`;

export const PAD_WGSL = /* wgsl */ `
${MAP_SPACE_WGSL}
${GUTTERS_WGSL}
@group(0) @binding(1) var islands: texture_2d<f32>;

@fragment fn pad(@builtin(position) at: vec4f) -> @location(0) vec4f {
  let texel = vec2i(at.xy);
  // Far from every island the map is opaque black, so that it does not count as see-through.
  if (textureLoad(gutters, texel, 0).x == 0u) { return vec4f(0.0, 0.0, 0.0, 1.0); }
  return textureLoad(islands, islandTexel(texel), 0);
}
`;
