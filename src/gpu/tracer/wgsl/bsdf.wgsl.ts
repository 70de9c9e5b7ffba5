/** One scattering model: a GGX metal, blended with a GGX dielectric over matte or glass. */
export const BSDF_WGSL = /* wgsl */ `
// Directions are in a frame whose +Z is the normal on the viewer's side.
struct Bsdf {
  view: vec3f,
  colour: vec3f,
  alpha: f32,
  metallic: f32,
  // The far index of refraction over the near.
  eta: f32,
  // The shares of the surface that are matte and glass.
  matte: f32,
  glass: f32,
  // Of sampling the matte lobe, and not a microfacet.
  matteChance: f32,
}

// The value includes the cosine.
struct Scattering { value: vec3f, density: f32 }

// Refraction has no half vector at an index of exactly 1.
const LEAST_GLASS_IOR = 1.01;

// Duff et al. 2017, "Building an Orthonormal Basis, Revisited".
fn frameAround(n: vec3f) -> mat3x3f {
  let s = select(-1.0, 1.0, n.z >= 0.0);
  let a = -1.0 / (s + n.z);
  let b = n.x * n.y * a;
  return mat3x3f(vec3f(1.0 + s * n.x * n.x * a, s * b, -s * n.x), vec3f(b, s + n.y * n.y * a, -n.y), n);
}

fn bsdfAt(surface: Surface, view: vec3f, outside: bool) -> Bsdf {
  let material = materials[surface.material];
  let colour = material.colour * mapAt(colourMaps, material.layers.x, surface.uv).rgb;
  if (!HAS_GLOSS) { return Bsdf(view, colour, 1.0, 0.0, 1.0, 1.0, 0.0, 1.0); }

  let metallic = material.metallic * mapAt(dataMaps, material.layers.y, surface.uv).b;
  let alpha = ggxAlpha(material.roughness * mapAt(dataMaps, material.layers.z, surface.uv).g);
  let glass = select(0.0, (1.0 - metallic) * material.transmission, HAS_GLASS);
  var eta = material.ior;
  if (glass > 0.0) {
    eta = max(eta, LEAST_GLASS_IOR);
    eta = select(1.0 / eta, eta, outside);
  }
  // The matte base gets what the coat lets through; a rough coat has facets that face the viewer.
  let coat = fresnelDielectric(mix(view.z, 1.0, alpha), eta) * step(1.0001, material.ior);
  let opaque = max(1.0 - metallic - glass, 0.0);
  let matte = opaque * (1.0 - coat);
  let matteWeight = matte * max(largest(colour), 0.01);
  let glossWeight = metallic + glass + opaque * sqrt(coat);
  let matteChance = matteWeight / (matteWeight + glossWeight);
  return Bsdf(view, colour, alpha, metallic, eta, matte, glass, matteChance);
}

fn refractionChance(bsdf: Bsdf, fresnel: f32) -> f32 {
  if (!HAS_GLASS) { return 0.0; }
  let refracted = bsdf.glass * (1.0 - fresnel);
  return refracted / max(refracted + mix(fresnel, 1.0, bsdf.metallic), 1e-9);
}

// Walter et al. 2007. Radiance is not rescaled by eta squared, which leaving a solid would undo.
fn scatter(bsdf: Bsdf, light: vec3f) -> Scattering {
  let cosineDensity = max(light.z, 0.0) / PI;
  var result = Scattering(bsdf.colour * (bsdf.matte * cosineDensity), bsdf.matteChance * cosineDensity);
  if (!HAS_GLOSS || bsdf.matteChance == 1.0) { return result; }

  let reflects = light.z > 0.0;
  var facet = normalize(bsdf.view + light * select(bsdf.eta, 1.0, reflects));
  facet *= sign(facet.z);
  let vDotH = dot(bsdf.view, facet);
  let lDotH = dot(light, facet);
  let fresnel = fresnelDielectric(vDotH, bsdf.eta);
  let refraction = refractionChance(bsdf, fresnel);
  let distribution = distributionGgx(facet.z, bsdf.alpha);
  let value = distribution * visibilitySmith(bsdf.view.z, abs(light.z), bsdf.alpha) * abs(light.z);
  let density = distribution * maskingSmith(bsdf.view.z, bsdf.alpha) * (1.0 - bsdf.matteChance);
  if (reflects) {
    result.value += mix(vec3f(fresnel), fresnelSchlick(bsdf.colour, vDotH), bsdf.metallic) * value;
    result.density += density * (1.0 - refraction);
  } else if (HAS_GLASS && vDotH > 0.0 && lDotH < 0.0) {
    let spread = vDotH / bsdf.eta + lDotH;
    let jacobian = -4.0 * vDotH * lDotH / (spread * spread);
    // Light crosses two faces of a solid, which together tint it by the colour.
    result.value = sqrt(bsdf.colour) * (bsdf.glass * (1.0 - fresnel) * value * jacobian);
    result.density = density * refraction * jacobian;
  }
  return result;
}

// Dupuy and Benyoub 2023, "Sampling Visible GGX Normals with Spherical Caps".
fn sampleFacet(view: vec3f, alpha: f32, around: vec2f, u: f32) -> vec3f {
  let stretched = normalize(vec3f(view.xy * alpha, view.z));
  let z = (1.0 - u) * (1.0 + stretched.z) - stretched.z;
  let facet = vec3f(around * sqrt(saturate(1.0 - z * z)), z) + stretched;
  return normalize(vec3f(facet.xy * alpha, facet.z));
}

// Zero where the direction leaves on the wrong side of the surface.
fn sampleBsdf(bsdf: Bsdf, u: vec2f, choice: f32) -> vec3f {
  let around = vec2f(cos(2.0 * PI * u.y), sin(2.0 * PI * u.y));
  if (!HAS_GLOSS || u.x < bsdf.matteChance) {
    let radiusSquared = reuse(u.x, 0.0, bsdf.matteChance);
    return vec3f(around * sqrt(radiusSquared), sqrt(1.0 - radiusSquared));
  }
  let facet = sampleFacet(bsdf.view, bsdf.alpha, around, reuse(u.x, bsdf.matteChance, 1.0));
  if (HAS_GLASS && choice < refractionChance(bsdf, fresnelDielectric(dot(bsdf.view, facet), bsdf.eta))) {
    let refracted = refract(-bsdf.view, facet, 1.0 / bsdf.eta);
    return select(vec3f(0.0), refracted, refracted.z < 0.0);
  }
  let reflected = reflect(-bsdf.view, facet);
  return select(vec3f(0.0), reflected, reflected.z > 0.0);
}
`;
