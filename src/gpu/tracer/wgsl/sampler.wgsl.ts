/** Owen-scrambled Sobol points, after Burley 2020, "Practical Hash-based Owen Scrambling". */
export const SAMPLER_WGSL = /* wgsl */ `
const BELOW_ONE = 0.99999994;

// Wellons's "lowbias32".
fn hash(value: u32) -> u32 {
  var x = (value ^ (value >> 16u)) * 0x7feb352du;
  x = (x ^ (x >> 15u)) * 0x846ca68bu;
  return x ^ (x >> 16u);
}

// Each bit is flipped by a hash of the bits below it (Vegdahl's Laine-Karras permutation).
fn scrambleUpwards(value: u32, seed: u32) -> u32 {
  var x = value ^ (value * 0x3d20adeau);
  x = (x + seed) * ((seed >> 16u) | 1u);
  x ^= x * 0x05526c56u;
  return x ^ (x * 0x53a22864u);
}

// The matrix of Sobol's second dimension is Pascal's triangle modulo two.
fn timesPascal(index: u32) -> u32 {
  var x = index ^ ((index >> 1u) & 0x55555555u);
  x ^= (x >> 2u) & 0x33333333u;
  x ^= (x >> 4u) & 0x0f0f0f0fu;
  x ^= (x >> 8u) & 0x00ff00ffu;
  return x ^ (x >> 16u);
}

fn unitFloat(bits: u32) -> f32 { return f32(i32(bits >> 8u)) / 16777216.0; }

// Each stream is a well-spread sequence of its own, unrelated to the others.
fn sobolPair(reversedIndex: u32, stream: u32) -> vec2f {
  let seed = hash(stream);
  let shuffled = reverseBits(scrambleUpwards(reversedIndex, seed));
  let x = scrambleUpwards(shuffled, seed * 0x9e3779b1u + 0x68bc21ebu);
  let y = scrambleUpwards(timesPascal(shuffled), seed * 0x85ebca6bu + 0x02e5be93u);
  return vec2f(unitFloat(reverseBits(x)), unitFloat(reverseBits(y)));
}

// Makes a number that chose the range from low to high uniform again, keeping its spread.
fn reuse(u: f32, low: f32, high: f32) -> f32 {
  return clamp((u - low) / (high - low), 0.0, BELOW_ONE);
}
`;
