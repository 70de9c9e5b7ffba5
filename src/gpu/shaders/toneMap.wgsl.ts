/** `displayColour(radiance)` is what the viewport, the preview and saved images all show. */
export const TONE_MAP_WGSL = /* wgsl */ `
// Khronos PBR Neutral (2024): base colours stay true, and only highlights are compressed.
fn toneMapNeutral(radiance: vec3f) -> vec3f {
  const KNEE = 0.76;
  const DESATURATION = 0.15;
  let darkest = min(radiance.r, min(radiance.g, radiance.b));
  let colour = radiance - select(0.04, darkest - 6.25 * darkest * darkest, darkest < 0.08);
  let peak = max(colour.r, max(colour.g, colour.b));
  if (peak < KNEE) { return colour; }
  let headroom = 1.0 - KNEE;
  let newPeak = 1.0 - headroom * headroom / (peak + headroom - KNEE);
  let whiteness = 1.0 - 1.0 / (DESATURATION * (peak - newPeak) + 1.0);
  return mix(colour * (newPeak / peak), vec3f(newPeak), whiteness);
}

fn linearToSrgb(light: vec3f) -> vec3f {
  let curved = 1.055 * pow(max(light, vec3f(0.0031308)), vec3f(1.0 / 2.4)) - 0.055;
  return select(curved, light * 12.92, light <= vec3f(0.0031308));
}

fn displayColour(radiance: vec3f) -> vec3f {
  return linearToSrgb(saturate(toneMapNeutral(max(radiance, vec3f(0.0)))));
}
`;
