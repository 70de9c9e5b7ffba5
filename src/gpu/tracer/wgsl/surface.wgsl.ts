/** From a hit to the point, the normals and the mapped material there. */
export const SURFACE_WGSL = /* wgsl */ `
// The triangle is NONE for a miss.
struct Hit { distance: f32, triangle: u32, instance: u32, weights: vec2f }

struct Surface {
  position: vec3f,
  // Both point out of the model.
  faceNormal: vec3f,
  normal: vec3f,
  // How far a ray must start from the surface to be clear of rounding, at any scale.
  clearance: f32,
  uv: vec2f,
  material: u32,
}

fn surfaceAt(hit: Hit) -> Surface {
  let instance = &instances[select(0u, hit.instance, HAS_INSTANCES)];
  let triangle = triangles[hit.triangle];
  let corners = triangle.xyz + (*instance).firstVertex;
  let a = vertices[corners.x];
  let b = vertices[corners.y];
  let c = vertices[corners.z];
  let ab = b.position - a.position;
  let ac = c.position - a.position;
  let weights = vec3f(1.0 - hit.weights.x - hit.weights.y, hit.weights);
  var position = a.position + ab * weights.y + ac * weights.z;
  var faceNormal = cross(ab, ac);
  var normal = mat3x3f(a.normal, b.normal, c.normal) * weights;
  var reach = abs(a.position) + abs(ab) + abs(ac);
  if (HAS_INSTANCES) {
    let toWorld = (*instance).toWorld;
    position = vec4f(position, 1.0) * toWorld;
    reach = vec4f(reach, 1.0) * mat3x4f(abs(toWorld[0]), abs(toWorld[1]), abs(toWorld[2]));
    faceNormal = ((*instance).toLocal * faceNormal).xyz;
    normal = ((*instance).toLocal * normal).xyz;
  }
  // Scaled first, since the square of a tiny triangle's area is below what a float holds.
  faceNormal = normalize(faceNormal * (1.0 / largest(abs(faceNormal))));
  let agreement = dot(normal, faceNormal);
  normal = select(faceNormal, normalize(normal) * sign(agreement), abs(agreement) > 1e-9);
  let uv = vec2f(dot(vec3f(a.u, b.u, c.u), weights), 1.0 - dot(vec3f(a.v, b.v, c.v), weights));
  let material = (*instance).firstMaterial + triangle.w;
  return Surface(position, faceNormal, normal, 2e-6 * largest(reach), uv, material);
}

fn mapAt(maps: texture_2d_array<f32>, layer: i32, uv: vec2f) -> vec4f {
  if (!HAS_MAPS || layer < 0) { return vec4f(1.0); }
  return textureSampleLevel(maps, mapSampler, uv, layer, 0.0);
}

fn emissionAt(surface: Surface) -> vec3f {
  let material = &materials[surface.material];
  return (*material).emission * mapAt(colourMaps, (*material).layers.w, surface.uv).rgb;
}

fn opacityAt(surface: Surface) -> f32 {
  if (!HAS_OPACITY) { return 1.0; }
  let material = &materials[surface.material];
  return (*material).opacity * mapAt(colourMaps, (*material).layers.x, surface.uv).a;
}

fn stopsRay(hit: Hit, seed: u32) -> bool {
  if (!HAS_OPACITY) { return true; }
  return unitFloat(hash(hash(seed + hit.instance) + hit.triangle)) < opacityAt(surfaceAt(hit));
}

fn rayFrom(surface: Surface, direction: vec3f) -> Ray {
  let side = select(-surface.clearance, surface.clearance, dot(direction, surface.faceNormal) > 0.0);
  return Ray(surface.position + surface.faceNormal * side, direction);
}
`;
