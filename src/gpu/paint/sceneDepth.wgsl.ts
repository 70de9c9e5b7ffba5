/** Takes binding 0: how each instance of the scene is seen. */
export const PLACEMENTS_WGSL = /* wgsl */ `
struct Placement {
  toClip: mat4x4f,
  // Its dot product with a point is that point's distance in front of the eye.
  toDepth: vec4f,
  // Negative where the matrix mirrors, and so turns fronts into backs.
  handedness: f32,
}

@group(0) @binding(0) var<storage, read> placements: array<Placement>;
`;

/** Writes the nearest surface's depth, and 1 for its front or −1 for its back. Empty is zeros. */
export const SCENE_DEPTH_WGSL = /* wgsl */ `
${PLACEMENTS_WGSL}
struct Seen {
  @builtin(position) position: vec4f,
  @location(0) depth: f32,
  @location(1) handedness: f32,
}

@vertex fn project(@location(0) point: vec4f, @builtin(instance_index) instance: u32) -> Seen {
  let placement = placements[instance];
  return Seen(placement.toClip * point, dot(placement.toDepth, point), placement.handedness);
}

@fragment fn record(seen: Seen, @builtin(front_facing) front: bool) -> @location(0) vec2f {
  return vec2f(seen.depth, select(-1.0, 1.0, front == (seen.handedness > 0.0)));
}
`;
