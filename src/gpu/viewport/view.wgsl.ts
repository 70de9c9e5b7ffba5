/** The first binding of every viewport shader. `packView` fills it. */
export const VIEW_WGSL = /* wgsl */ `
struct View {
  viewProjection: mat4x4f,
  eye: vec3f,
  orthographic: f32,
  backward: vec3f,
  pixelsPerPoint: f32,
  sizeInPoints: vec2f,
}
@group(0) @binding(0) var<uniform> view: View;

fn towardsEye(place: vec3f) -> vec3f {
  return select(normalize(view.eye - place), view.backward, view.orthographic > 0.0);
}

// One triangle that covers the screen.
fn screenCorner(vertex: u32) -> vec4f {
  return vec4f(vec2f(f32(vertex & 1u), f32(vertex >> 1u)) * 4.0 - 1.0, 0.0, 1.0);
}

// The corners of a four-vertex strip, from -1 to 1.
fn quadCorner(vertex: u32) -> vec2f {
  return vec2f(f32(vertex & 1u), f32(vertex >> 1u)) * 2.0 - 1.0;
}

// How much of a pixel lies inside a shape, from its distance outside the edge in points.
fn coverage(outside: f32) -> f32 {
  return saturate(0.5 - outside * view.pixelsPerPoint);
}
`;
