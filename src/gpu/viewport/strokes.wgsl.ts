import type { Stroke } from './frame';
import { VIEW_WGSL } from './view.wgsl';

export const SHAPE_CODES: Record<Stroke['shape'], number> = { line: 0, box: 1, arrowhead: 2 };

export const STROKES_WGSL = /* wgsl */ `
${VIEW_WGSL}
struct Stroke { start: vec2f, end: vec2f, colour: vec4f, radius: f32, shape: f32 }
@group(0) @binding(1) var<storage, read> strokes: array<Stroke>;

struct Varyings {
  @builtin(position) clip: vec4f,
  // Along and across the stroke, from its middle.
  @location(0) local: vec2f,
  @location(1) @interpolate(flat) halfSize: vec2f,
  @location(2) @interpolate(flat) colour: vec4f,
  @location(3) @interpolate(flat) shape: u32,
}

@vertex fn vertexMain(@builtin(vertex_index) vertex: u32, @builtin(instance_index) index: u32) -> Varyings {
  let stroke = strokes[index];
  let span = distance(stroke.start, stroke.end);
  let along = select(vec2f(1.0, 0.0), (stroke.end - stroke.start) / span, span > 1e-4);
  let local = quadCorner(vertex) * (vec2f(span / 2.0, 0.0) + stroke.radius + 1.0);
  let point = (stroke.start + stroke.end) / 2.0 + along * local.x + vec2f(-along.y, along.x) * local.y;
  let clip = (point / view.sizeInPoints * 2.0 - 1.0) * vec2f(1.0, -1.0);
  return Varyings(vec4f(clip, 0.0, 1.0), local, vec2f(span / 2.0, stroke.radius), stroke.colour, u32(stroke.shape));
}

@fragment fn fragmentMain(in: Varyings) -> @location(0) vec4f {
  let beyond = abs(in.local) - in.halfSize;
  var outside = length(vec2f(max(beyond.x, 0.0), in.local.y)) - in.halfSize.y;
  if (in.shape == ${SHAPE_CODES.box}u) {
    outside = max(beyond.x, beyond.y);
  } else if (in.shape == ${SHAPE_CODES.arrowhead}u) {
    let flank = normalize(vec2f(in.halfSize.y, 2.0 * in.halfSize.x));
    outside = max(beyond.x, dot(flank, vec2f(in.local.x - in.halfSize.x, abs(in.local.y))));
  }
  return vec4f(in.colour.rgb, in.colour.a * coverage(outside));
}
`;
