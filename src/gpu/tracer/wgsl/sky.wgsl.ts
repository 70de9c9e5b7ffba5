/** The lat-long environment. skyTable.ts describes the table and the weights. */
export const SKY_WGSL = /* wgsl */ `
struct SkyLight { radiance: vec3f, density: f32 }

// The radiance of a texel, and its weight in the table.
fn skyTexel(column: i32, row: i32, rowSine: f32) -> vec4f {
  let radiance = sky[row * i32(scene.skySize.x) + column].rgb;
  return vec4f(radiance, max(brightness(radiance) - scene.skyThreshold, 0.0) * rowSine);
}

// Samples spread from a texel by a tent, so their density is filtered just as the radiance is,
// and the soft edge of a small sun throws no fireflies.
fn skyAt(uv: vec2f, sine: f32) -> SkyLight {
  let size = vec2i(scene.skySize);
  let point = vec2f(fract(uv.x), uv.y) * vec2f(size) - 0.5;
  let corner = vec2i(floor(point));
  let blend = point - floor(point);
  let left = select(corner.x, size.x - 1, corner.x < 0);
  let right = select(corner.x + 1, 0, corner.x + 1 >= size.x);
  let rows = clamp(vec2i(corner.y, corner.y + 1), vec2i(0), vec2i(size.y - 1));
  let sines = sin((vec2f(rows) + 0.5) * (PI / f32(size.y)));
  let texel = mix(
    mix(skyTexel(left, rows.x, sines.x), skyTexel(right, rows.x, sines.x), blend.x),
    mix(skyTexel(left, rows.y, sines.y), skyTexel(right, rows.y, sines.y), blend.x),
    blend.y);
  let density = texel.w * scene.skyWeight / (2.0 * PI * PI * max(sine, 1e-6));
  return SkyLight(texel.rgb * scene.skyTint, density);
}

fn skyTowards(direction: vec3f) -> SkyLight {
  if (!HAS_SKY_IMAGE) { return SkyLight(scene.skyTint, 0.0); }
  let sine = length(direction.xz);
  // The nudge keeps atan2 defined straight up and down.
  let u = 0.5 + atan2(direction.x, 1e-20 - direction.z) / (2.0 * PI) + scene.skyTurns;
  return skyAt(vec2f(u, 0.5 - atan2(direction.y, sine + 1e-20) / PI), sine);
}

// A place along one run of the table, in texels.
fn searchSky(first: u32, count: u32, u: f32) -> f32 {
  var index = 0u;
  var range = vec2f(0.0, 1.0);
  for (var step = 1u << firstLeadingBit(max(count - 1u, 1u)); step > 0u; step >>= 1u) {
    let probe = min(index + step, count);
    let cumulative = sky[first + probe - 1u].w;
    let beyond = cumulative <= u;
    index = select(index, probe, beyond);
    range = select(vec2f(range.x, cumulative), vec2f(cumulative, range.y), beyond);
  }
  return f32(index) + min(reuse(u, range.x, range.y), 0.999);
}

fn sampleSky(u: vec2f) -> LightSample {
  let size = scene.skySize;
  let row = searchSky(size.x * size.y, size.y, u.y);
  let place = vec2f(searchSky(u32(row) * size.x, size.x, u.x), row);
  let centred = 2.0 * fract(place) - 1.0;
  let tent = sign(centred) * (1.0 - sqrt(1.0 - abs(centred)));
  var uv = (floor(place) + 0.5 + tent) / vec2f(size);
  uv.y = 1.0 - abs(1.0 - abs(uv.y));
  let azimuth = 2.0 * PI * (uv.x - 0.5 - scene.skyTurns);
  let sine = sin(PI * uv.y);
  let direction = vec3f(sine * sin(azimuth), cos(PI * uv.y), -sine * cos(azimuth));
  let light = skyAt(uv, sine);
  return LightSample(direction, FAR, light.radiance / max(light.density, 1e-20), light.density);
}
`;
