import { SELECTION_COLOUR, wgslColour } from './colours';
import { VIEW_WGSL } from './view.wgsl';

export const SILHOUETTE_WGSL = /* wgsl */ `
${VIEW_WGSL}
@group(0) @binding(1) var<storage, read> placements: array<mat4x4f>;

@vertex fn vertexMain(
  @builtin(instance_index) instance: u32,
  @location(0) position: vec3f,
) -> @builtin(position) vec4f {
  return view.viewProjection * placements[instance] * vec4f(position, 1.0);
}

@fragment fn fragmentMain() -> @location(0) vec4f {
  return vec4f(1.0);
}
`;

export const OUTLINE_WGSL = /* wgsl */ `
${VIEW_WGSL}
@group(0) @binding(1) var silhouette: texture_2d<f32>;

const COLOUR = ${wgslColour(SELECTION_COLOUR)};
const WIDTH_IN_POINTS = 2.0;
const DIRECTIONS = array(vec2f(1, 0), vec2f(0, 1), vec2f(0.707, 0.707), vec2f(0.707, -0.707));

@vertex fn vertexMain(@builtin(vertex_index) vertex: u32) -> @builtin(position) vec4f {
  return screenCorner(vertex);
}

fn inside(pixel: vec2f) -> f32 {
  let last = vec2i(textureDimensions(silhouette)) - 1;
  return textureLoad(silhouette, clamp(vec2i(pixel), vec2i(0), last), 0).r;
}

@fragment fn fragmentMain(@builtin(position) pixel: vec4f) -> @location(0) vec4f {
  var nearby = 0.0;
  for (var index = 0; index < 4; index++) {
    let reach = DIRECTIONS[index] * WIDTH_IN_POINTS * view.pixelsPerPoint;
    nearby = max(nearby, max(inside(pixel.xy + reach), inside(pixel.xy - reach)));
  }
  return vec4f(COLOUR.rgb, saturate(nearby - inside(pixel.xy)));
}
`;
