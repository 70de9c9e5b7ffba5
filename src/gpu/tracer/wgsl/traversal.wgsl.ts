/** A link with this bit is a leaf: its size less one from LEAF_SIZE_SHIFT, its first item below. */
export const LEAF_BIT = 0x80000000;
export const LEAF_SIZE_SHIFT = 28;

/** `trace` and `occluded` in software. Nothing else in the integrator knows of the trees. */
export const TRAVERSAL_WGSL = /* wgsl */ `
const LEAF = ${LEAF_BIT}u;
const LEAF_SIZE_SHIFT = ${LEAF_SIZE_SHIFT}u;
const LEAF_ITEM_MASK = (1u << LEAF_SIZE_SHIFT) - 1u;
// Closes the cracks that rounding opens along shared edges.
const EDGE_TOLERANCE = 2e-6;

var<private> stack: array<u32, STACK_SIZE>;

// A ray in one tree's space. It crosses grid line q of an axis at q * slope + offset.
struct Walk { ray: Ray, slope: vec3f, offset: vec3f, firstNode: u32 }

fn walkThrough(ray: Ray, gridLow: vec3f, gridScale: vec3f, firstNode: u32) -> Walk {
  let step = ray.direction * gridScale;
  let slope = 1.0 / select(step, vec3f(1e-20), abs(step) < vec3f(1e-20));
  return Walk(ray, slope, (gridLow - ray.origin) * gridScale * slope, firstNode);
}

fn walkInstance(ray: Ray, index: u32) -> Walk {
  let instance = &instances[index];
  var local = ray;
  if (HAS_INSTANCES) {
    let toLocal = (*instance).toLocal;
    local = Ray(vec4f(ray.origin, 1.0) * toLocal, vec4f(ray.direction, 0.0) * toLocal);
  }
  return walkThrough(local, (*instance).gridLow, (*instance).gridScale, (*instance).firstNode);
}

// FAR for a miss. Each word holds the low and the high grid line of one axis.
fn distanceToBox(box: vec3u, walk: Walk, limit: f32) -> f32 {
  let a = vec3f(vec3i(box & vec3u(0xffffu))) * walk.slope + walk.offset;
  let b = vec3f(vec3i(box >> vec3u(16u))) * walk.slope + walk.offset;
  let exits = max(a, b);
  let entry = max(largest(min(a, b)), 0.0);
  return select(FAR, entry, entry <= min(min(exits.x, exits.y), min(exits.z, limit)));
}

// Möller and Trumbore 1997: two barycentric weights, then the distance, which is FAR for a miss.
fn meetTriangle(ray: Ray, corners: vec3u) -> vec3f {
  let a = vertices[corners.x].position;
  let ab = vertices[corners.y].position - a;
  let ac = vertices[corners.z].position - a;
  let h = cross(ray.direction, ac);
  let s = ray.origin - a;
  let q = cross(s, ab);
  let found = vec3f(dot(s, h), dot(ray.direction, q), dot(ac, q)) * (1.0 / dot(ab, h));
  let inside = (found.x >= -EDGE_TOLERANCE) & (found.y >= -EDGE_TOLERANCE) &
    (found.x + found.y <= 1.0 + EDGE_TOLERANCE) & (found.z > 0.0);
  return vec3f(found.xy, select(FAR, found.z, inside));
}

// One node a turn, so a lane with a leaf never waits for the rest (Aila and Laine 2009, "if-if").
fn traverse(ray: Ray, limit: f32, anyHit: bool, seed: u32) -> Hit {
  var hit = Hit(limit, NONE, 0u, vec2f(0.0));
  var instance = select(0u, NONE, HAS_INSTANCES);
  var walk = walkInstance(ray, 0u);
  if (HAS_INSTANCES) { walk = walkThrough(ray, scene.gridLow, scene.gridScale, scene.topNode); }
  let topWalk = walk;
  var link = nodes[walk.firstNode].w;
  // The bottom of the stack, and the place where an instance was entered, hold NONE.
  stack[0] = NONE;
  var top = 0u;
  loop {
    if (link < LEAF) {
      let left = nodes[walk.firstNode + link];
      let right = nodes[walk.firstNode + link + 1u];
      let toLeft = distanceToBox(left.xyz, walk, hit.distance);
      let toRight = distanceToBox(right.xyz, walk, hit.distance);
      let leftFirst = toLeft <= toRight;
      link = select(right.w, left.w, leftFirst);
      if (max(toLeft, toRight) < FAR) {
        top++;
        stack[top] = select(left.w, right.w, leftFirst);
      } else if (min(toLeft, toRight) == FAR) {
        link = stack[top];
        top--;
      }
    }
    if (link < LEAF) { continue; }
    if (link == NONE) {
      if (!HAS_INSTANCES || instance == NONE) { break; }
      instance = NONE;
      walk = topWalk;
    } else if (HAS_INSTANCES && instance == NONE) {
      instance = link & LEAF_ITEM_MASK;
      walk = walkInstance(ray, instance);
      link = nodes[walk.firstNode].w;
      top++;
      stack[top] = NONE;
      continue;
    } else {
      var triangle = link & LEAF_ITEM_MASK;
      var firstVertex = 0u;
      if (HAS_INSTANCES) {
        triangle += instances[instance].firstTriangle;
        firstVertex = instances[instance].firstVertex;
      }
      let last = triangle + ((link ^ LEAF) >> LEAF_SIZE_SHIFT);
      loop {
        let found = meetTriangle(walk.ray, triangles[triangle].xyz + firstVertex);
        let candidate = Hit(found.z, triangle, instance, found.xy);
        if (found.z < hit.distance && stopsRay(candidate, seed)) { hit = candidate; }
        continuing {
          triangle++;
          break if triangle > last;
        }
      }
      if (anyHit && hit.triangle != NONE) { break; }
    }
    link = stack[top];
    top--;
  }
  return hit;
}

// The seed decides which partly opaque surfaces let this ray through.
fn trace(ray: Ray, seed: u32) -> Hit {
  return traverse(ray, FAR, false, seed);
}

fn occluded(ray: Ray, distance: f32, seed: u32) -> bool {
  return traverse(ray, distance, true, seed).triangle != NONE;
}
`;
