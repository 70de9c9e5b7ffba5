import { VIEW_WGSL } from './view.wgsl';

export const CAGE_WGSL = /* wgsl */ `
${VIEW_WGSL}
struct Style {
  placement: mat4x4f,
  colour: vec4f,
  // Both in points.
  radius: f32,
  lift: f32,
}
@group(0) @binding(1) var<uniform> style: Style;
@group(0) @binding(2) var<storage, read> positions: array<f32>;

struct Varyings {
  @builtin(position) clip: vec4f,
  // From the middle of the line or dot, in points.
  @location(0) @interpolate(linear) offset: vec2f,
}

// Lifted towards the eye, so that the surface it lies on does not swallow it.
fn clipOf(point: u32) -> vec4f {
  let local = vec4f(positions[3u * point], positions[3u * point + 1u], positions[3u * point + 2u], 1.0);
  let place = style.placement * local;
  let m = view.viewProjection;
  let metresPerPoint = 2.0 * abs((m * place).w) / (length(vec3f(m[0].y, m[1].y, m[2].y)) * view.sizeInPoints.y);
  return m * vec4f(place.xyz + towardsEye(place.xyz) * metresPerPoint * style.lift, 1.0);
}

fn shifted(clip: vec4f, points: vec2f) -> vec4f {
  return vec4f(clip.xy + 2.0 * points / view.sizeInPoints * clip.w, clip.zw);
}

fn cutAtNearPlane(end: vec4f, other: vec4f) -> vec4f {
  return select(end, mix(end, other, end.z / (end.z - other.z)), end.z < 0.0 && other.z > 0.0);
}

@vertex fn edgeMain(@builtin(vertex_index) vertex: u32, @location(0) ends: vec2u) -> Varyings {
  let first = clipOf(ends.x);
  let second = clipOf(ends.y);
  let a = cutAtNearPlane(first, second);
  let b = cutAtNearPlane(second, first);
  let along = normalize((b.xy / b.w - a.xy / a.w) * view.sizeInPoints + 1e-6);
  let corner = quadCorner(vertex);
  let side = corner.y * (style.radius + 0.5);
  return Varyings(shifted(select(a, b, corner.x > 0.0), vec2f(-along.y, along.x) * side), vec2f(side, 0.0));
}

@vertex fn pointMain(@builtin(vertex_index) vertex: u32, @location(0) point: u32) -> Varyings {
  let offset = quadCorner(vertex) * (style.radius + 0.5);
  return Varyings(shifted(clipOf(point), offset), offset);
}

@vertex fn polygonMain(@location(0) point: u32) -> Varyings {
  return Varyings(clipOf(point), vec2f());
}

@fragment fn fragmentMain(in: Varyings) -> @location(0) vec4f {
  return vec4f(style.colour.rgb, style.colour.a * coverage(length(in.offset) - style.radius));
}
`;
