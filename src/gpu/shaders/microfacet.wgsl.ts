/** The GGX terms that the viewport and the tracer share. It also declares `PI`. */
export const MICROFACET_WGSL = /* wgsl */ `
const PI = 3.14159265359;

// Below the floor, the peak of the distribution is lost to 32-bit rounding.
fn ggxAlpha(roughness: f32) -> f32 {
  return max(roughness * roughness, 0.002);
}

// Walter et al. 2007, "Microfacet Models for Refraction through Rough Surfaces".
fn distributionGgx(nDotH: f32, alpha: f32) -> f32 {
  let cosSquared = min(nDotH * nDotH, 1.0);
  let k = alpha / (1.0 - cosSquared + cosSquared * alpha * alpha);
  return k * k / PI;
}

fn smithRoot(cosine: f32, alpha: f32) -> f32 {
  return sqrt(mix(cosine * cosine, 1.0, alpha * alpha));
}

// Heitz 2014, height-correlated masking and shadowing, over 4 nDotV nDotL.
fn visibilitySmith(nDotV: f32, nDotL: f32, alpha: f32) -> f32 {
  return 0.5 / max(nDotL * smithRoot(nDotV, alpha) + nDotV * smithRoot(nDotL, alpha), 1e-9);
}

// Masking from one direction alone, over 4 nDotV.
fn maskingSmith(nDotV: f32, alpha: f32) -> f32 {
  return 0.5 / (nDotV + smithRoot(nDotV, alpha));
}

fn fresnelSchlick(f0: vec3f, vDotH: f32) -> vec3f {
  let m = saturate(1.0 - vDotH);
  return mix(f0, vec3f(1.0), m * m * m * m * m);
}

// Exact and unpolarised, so an index of 1 reflects nothing. eta is the far index over the near.
fn fresnelDielectric(vDotH: f32, eta: f32) -> f32 {
  let c = clamp(vDotH, 1e-4, 1.0);
  let gSquared = eta * eta - 1.0 + c * c;
  if (gSquared <= 0.0) { return 1.0; }
  let g = sqrt(gSquared);
  let across = (g - c) / (g + c);
  let along = (eta * eta * c - g) / (eta * eta * c + g);
  return 0.5 * (across * across + along * along);
}
`;
