import { TILE_SIZE } from '@/types/image';
import { GUTTERS_WGSL } from './gutters.wgsl';
import { MAP_SPACE_WGSL } from './passes';
import { PLACEMENTS_WGSL } from './sceneDepth.wgsl';

export const MAX_PATH_POINTS = 32;

/** Draws the mesh on its map, and gives each texel the brush's strength where the eye sees it. */
export const COVER_WGSL = /* wgsl */ `
${MAP_SPACE_WGSL}
${PLACEMENTS_WGSL}
// Lengths are in layout points.
struct Path {
  viewSize: vec2f,
  radius: f32,
  hardRadius: f32,
  // Around all that the brush reaches.
  low: vec2f,
  high: vec2f,
  pixelSpan: f32,
  pointCount: f32,
  points: array<vec4f, ${MAX_PATH_POINTS}>,
}

@group(0) @binding(1) var<uniform> path: Path;
@group(0) @binding(2) var surfaces: texture_2d<f32>;

// In pixels of the depth picture. Lets paint into creases that fall between two pixels.
const DEPTH_SLACK = 1.5;

struct Texel {
  @builtin(position) position: vec4f,
  @location(0) clip: vec4f,
  @location(1) depth: f32,
  @location(2) handedness: f32,
}

@vertex fn unfold(
  @location(0) point: vec4f,
  @location(2) uv: vec2f,
  @builtin(instance_index) instance: u32,
) -> Texel {
  let placement = placements[instance];
  let depth = dot(placement.toDepth, point);
  return Texel(mapPosition(uv), placement.toClip * point, depth, placement.handedness);
}

// A dab swept along the path, so a fast stroke is as smooth as a slow one.
fn distanceToPath(place: vec2f) -> f32 {
  var least = distance(place, path.points[0].xy);
  for (var index = 1; index < i32(path.pointCount); index++) {
    let start = path.points[index - 1].xy;
    let along = path.points[index].xy - start;
    let share = saturate(dot(place - start, along) / max(dot(along, along), 1e-6));
    least = min(least, distance(place, start + along * share));
  }
  return least;
}

// However steep a surface is, one of the four pixels around a point on it is at least as deep.
// A back must also have no front around it, which keeps paint off the far side of a thin wall.
fn isSeen(onScreen: vec2f, depth: f32, front: bool) -> bool {
  let size = vec2i(textureDimensions(surfaces));
  let first = vec2i(floor(onScreen * vec2f(size) - 0.5));
  var seen = false;
  for (var corner = 0; corner < 4; corner++) {
    let pixel = clamp(first + vec2i(corner & 1, corner >> 1u), vec2i(0), size - 1);
    let surface = textureLoad(surfaces, pixel, 0).xy;
    if (!front && surface.y > 0.0) { return false; }
    seen = seen || surface.x >= depth || (front && surface.y == 0.0);
  }
  return seen;
}

@fragment fn cover(texel: Texel, @builtin(front_facing) frontOnMap: bool) -> @location(0) vec4f {
  let onScreen = texel.clip.xy / texel.clip.w * vec2f(0.5, -0.5) + 0.5;
  let keepsWinding = determinant(mat2x2f(dpdx(onScreen), dpdy(onScreen))) > 0.0;
  let front = (keepsWinding == frontOnMap) == (texel.handedness > 0.0);
  let place = onScreen * path.viewSize;
  let inRange = texel.clip.z >= 0.0 && texel.clip.z <= texel.clip.w;
  var strength = 0.0;
  if (inRange && all(place >= path.low) && all(place <= path.high)) {
    let depth = texel.depth - DEPTH_SLACK * path.pixelSpan * texel.clip.w;
    if (isSeen(onScreen, depth, front)) {
      strength = 1.0 - smoothstep(path.hardRadius, path.radius, distanceToPath(place));
    }
  }
  return vec4f(strength);
}
`;

/** Lays the paint over the map as it was before the stroke, and notes the tiles that it reaches. */
export const LAY_WGSL = /* wgsl */ `
${MAP_SPACE_WGSL}
${GUTTERS_WGSL}
@group(0) @binding(1) var coverage: texture_2d<f32>;
@group(0) @binding(2) var before: texture_2d<f32>;
// As the map stores it, then the opacity.
@group(0) @binding(3) var<uniform> paint: vec4f;
@group(0) @binding(4) var<storage, read_write> touched: array<atomic<u32>>;

const TILE_SIZE = ${TILE_SIZE}u;

@fragment fn lay(@builtin(position) at: vec4f) -> @location(0) vec4f {
  let amount = textureLoad(coverage, islandTexel(vec2i(at.xy)), 0).x * paint.a;
  if (amount == 0.0) { discard; }
  let tile = vec2u(at.xy) / TILE_SIZE;
  let columns = (textureDimensions(before).x + TILE_SIZE - 1u) / TILE_SIZE;
  atomicStore(&touched[tile.y * columns + tile.x], 1u);
  let old = textureLoad(before, vec2i(at.xy), 0);
  return vec4f(mix(old.rgb, paint.rgb, amount), old.a);
}
`;
