import { TONE_MAP_WGSL } from '@/gpu/shaders/toneMap.wgsl';

/** One triangle that covers its target, with (0, 0) at the top left. */
const COVER_WGSL = /* wgsl */ `
struct Covered { @builtin(position) position: vec4f, @location(0) uv: vec2f }

@vertex fn cover(@builtin(vertex_index) index: u32) -> Covered {
  let uv = vec2f(f32(index & 1u), f32(index >> 1u)) * 2.0;
  return Covered(vec4f(uv * vec2f(2.0, -2.0) + vec2f(-1.0, 1.0), 0.0, 1.0), uv);
}
`;

/** Turns one band of radiance into display colours with straight alpha. */
export const DEVELOP_WGSL = /* wgsl */ `
${COVER_WGSL}
${TONE_MAP_WGSL}
struct Band { top: u32, width: u32 }
@group(0) @binding(0) var<uniform> band: Band;
@group(0) @binding(1) var<storage> film: array<vec4f>;

@fragment fn shade(in: Covered) -> @location(0) vec4f {
  let mean = film[(u32(in.position.y) - band.top) * band.width + u32(in.position.x)];
  return vec4f(displayColour(mean.rgb / max(mean.a, 1e-6)), mean.a);
}
`;

const RESAMPLE_WGSL = /* wgsl */ `
${COVER_WGSL}
@group(0) @binding(0) var image: texture_2d<f32>;
@group(0) @binding(1) var bilinear: sampler;

// The mean of the image under one pixel of the target. Each tap covers two texels a side.
fn resample(uv: vec2f, footprint: vec2f) -> vec4f {
  let taps = clamp(ceil(footprint * vec2f(textureDimensions(image)) * 0.5 - 0.01), vec2f(1.0), vec2f(8.0));
  var sum = vec4f(0.0);
  for (var y = 0.5; y < taps.y; y += 1.0) {
    for (var x = 0.5; x < taps.x; x += 1.0) {
      sum += textureSampleLevel(image, bilinear, uv + (vec2f(x, y) / taps - 0.5) * footprint, 0.0);
    }
  }
  return sum / (taps.x * taps.y);
}
`;

export const STRETCH_WGSL = /* wgsl */ `
${RESAMPLE_WGSL}
@fragment fn shade(in: Covered) -> @location(0) vec4f {
  return resample(in.uv, fwidth(in.uv));
}
`;

export const OVER_CHECKER_WGSL = /* wgsl */ `
${RESAMPLE_WGSL}
@fragment fn shade(in: Covered) -> @location(0) vec4f {
  const SQUARES_ACROSS = 32.0;
  let footprint = fwidth(in.uv);
  let colour = resample(in.uv, footprint);
  let square = vec2u(in.uv / footprint * footprint.x * SQUARES_ACROSS);
  let checker = select(0.4, 0.5, ((square.x ^ square.y) & 1u) == 0u);
  return vec4f(mix(vec3f(checker), colour.rgb, colour.a), 1.0);
}
`;
