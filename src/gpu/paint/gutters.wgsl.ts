import { MAP_SPACE_WGSL } from './passes';

/**
 * Finds each gutter texel's nearest island texel, along rows and then along columns. A texel
 * holds the step to it, plus BIAS; zero means that no island is within reach.
 */
const STEP_WGSL = /* wgsl */ `
const REACH = 4;
const BIAS = REACH + 1;
`;

export const FIND_ISLANDS_WGSL = /* wgsl */ `
${MAP_SPACE_WGSL}
${STEP_WGSL}
@group(0) @binding(0) var found: texture_2d<u32>;

@vertex fn island(@location(0) uv: vec2f) -> @builtin(position) vec4f {
  return mapPosition(uv);
}

@fragment fn markIsland() -> @location(0) vec2u {
  return vec2u(BIAS);
}

fn nearestAlong(texel: vec2i, direction: vec2i) -> vec2u {
  var best = textureLoad(found, texel, 0).xy;
  if (all(best == vec2u(BIAS))) { return best; }
  let size = vec2i(textureDimensions(found));
  var least = 4 * REACH * REACH;
  for (var along = -REACH; along <= REACH; along++) {
    let other = clamp(texel + direction * along, vec2i(0), size - 1);
    let stored = vec2i(textureLoad(found, other, 0).xy);
    let toIsland = other - texel + stored - BIAS;
    if (stored.x != 0 && dot(toIsland, toIsland) < least) {
      least = dot(toIsland, toIsland);
      best = vec2u(toIsland + BIAS);
    }
  }
  return best;
}

@fragment fn searchRows(@builtin(position) at: vec4f) -> @location(0) vec2u {
  return nearestAlong(vec2i(at.xy), vec2i(1, 0));
}

@fragment fn searchColumns(@builtin(position) at: vec4f) -> @location(0) vec2u {
  return nearestAlong(vec2i(at.xy), vec2i(0, 1));
}
`;

/** Takes binding 0. */
export const GUTTERS_WGSL = /* wgsl */ `
${STEP_WGSL}
@group(0) @binding(0) var gutters: texture_2d<u32>;

// The texel itself, unless it is in the gutter beside an island.
fn islandTexel(texel: vec2i) -> vec2i {
  let stored = vec2i(textureLoad(gutters, texel, 0).xy);
  return select(texel + stored - BIAS, texel, stored.x == 0);
}
`;
