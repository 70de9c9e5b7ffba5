import { AXIS_COLOURS, wgslColour } from './colours';
import { VIEW_WGSL } from './view.wgsl';

export const BACKDROP_WGSL = /* wgsl */ `
${VIEW_WGSL}
struct Gradient { top: vec3f, bottom: vec3f }
@group(0) @binding(1) var<uniform> gradient: Gradient;

@vertex fn vertexMain(@builtin(vertex_index) vertex: u32) -> @builtin(position) vec4f {
  return screenCorner(vertex);
}

@fragment fn fragmentMain(@builtin(position) pixel: vec4f) -> @location(0) vec4f {
  let down = pixel.y / (view.sizeInPoints.y * view.pixelsPerPoint);
  // Interleaved gradient noise (Jimenez 2014) hides the bands of so slow a gradient.
  let noise = fract(52.9829189 * fract(dot(pixel.xy, vec2f(0.06711056, 0.00583715)))) - 0.5;
  return vec4f(mix(gradient.top, gradient.bottom, down) + noise / 255.0, 1.0);
}
`;

export const GRID_WGSL = /* wgsl */ `
${VIEW_WGSL}
struct Grid {
  colour: vec3f,
  // How far the finest lines have faded, as zooming out crowds them.
  fade: f32,
  // On the plane, in its own two axes.
  centre: vec2f,
  spacing: f32,
  radius: f32,
  axes: vec2f,
}
@group(0) @binding(1) var<uniform> grid: Grid;

const AXIS_COLOURS = array(${AXIS_COLOURS.map(wgslColour).join(', ')});

struct Varyings {
  @builtin(position) clip: vec4f,
  @location(0) onPlane: vec2f,
}

@vertex fn vertexMain(@builtin(vertex_index) vertex: u32) -> Varyings {
  let onPlane = grid.centre + quadCorner(vertex) * grid.radius;
  var place = vec3f();
  place[u32(grid.axes.x)] = onPlane.x;
  place[u32(grid.axes.y)] = onPlane.y;
  var clip = view.viewProjection * vec4f(place, 1.0);
  // Just behind a floor that lies on the plane; in a parallel view, behind everything.
  clip.z = select(mix(clip.z, clip.w, 0.002), clip.w, view.orthographic > 0.0);
  return Varyings(clip, onPlane);
}

fn lines(onPlane: vec2f, perPoint: vec2f, spacing: f32) -> f32 {
  let away = abs(fract(onPlane / spacing + 0.5) - 0.5) * spacing / perPoint;
  // Lines that come within a few points of each other would shimmer.
  let room = smoothstep(vec2f(2.0), vec2f(12.0), spacing / perPoint);
  return max(coverage(away.x - 0.45) * room.x, coverage(away.y - 0.45) * room.y);
}

@fragment fn fragmentMain(in: Varyings) -> @location(0) vec4f {
  let across = dpdx(in.onPlane);
  let down = dpdy(in.onPlane);
  let perPoint = sqrt(across * across + down * down) * view.pixelsPerPoint;
  let fine = lines(in.onPlane, perPoint, grid.spacing) * mix(0.16, 0.0, grid.fade);
  let middle = lines(in.onPlane, perPoint, grid.spacing * 10.0) * mix(0.36, 0.16, grid.fade);
  let coarse = lines(in.onPlane, perPoint, grid.spacing * 100.0) * 0.36;
  var colour = vec4f(grid.colour, max(fine, max(middle, coarse)));
  let fromAxis = abs(in.onPlane.yx) / perPoint.yx;
  for (var axis = 0; axis < 2; axis++) {
    let tint = vec4f(AXIS_COLOURS[u32(grid.axes[axis])].rgb, 0.7);
    colour = mix(colour, tint, coverage(fromAxis[axis] - 0.7));
  }
  let nearness = 1.0 - smoothstep(0.1, 1.0, distance(in.onPlane, grid.centre) / grid.radius);
  return vec4f(colour.rgb, colour.a * nearness);
}
`;
