import type { Mesh } from '@/mesh/mesh';
import type { Vec2 } from '@/types/geometry';
import { bandUvs, discUvs, revolve } from './revolve';

// Each is centred and one metre across.
const RADIUS = 0.5;
const TUBE_RADIUS = 0.125;
const RINGS = 16;

export function sphereMesh(): Mesh {
  const profile = Array.from({ length: RINGS + 1 }, (_, ring): Vec2 => {
    const angle = (Math.PI * ring) / RINGS;
    return [ring === RINGS ? 0 : RADIUS * Math.sin(angle), -RADIUS * Math.cos(angle)];
  });
  return revolve({ profile, uvs: bandUvs(RINGS, 0, 1) });
}

export function cylinderMesh(): Mesh {
  return revolve({
    profile: [
      [RADIUS, -RADIUS],
      [RADIUS, RADIUS],
    ],
    uvs: bandUvs(1, 0.5, 1),
    bottomUvs: discUvs([0.25, 0.25], 0.25, -1),
    topUvs: discUvs([0.75, 0.25], 0.25, 1),
  });
}

export function coneMesh(): Mesh {
  const tip: Vec2 = [0.35, 0.35];
  const rimUvs = discUvs(tip, 0.35, 1);
  return revolve({
    profile: [
      [RADIUS, -RADIUS],
      [0, RADIUS],
    ],
    uvs: (turn, ring) => (ring === 0 ? rimUvs(turn, ring) : tip),
    bottomUvs: discUvs([0.78, 0.78], 0.22, -1),
  });
}

export function torusMesh(): Mesh {
  const circle = Array.from({ length: RINGS }, (_, ring): Vec2 => {
    const angle = (2 * Math.PI * ring) / RINGS;
    return [RADIUS - TUBE_RADIUS * (1 + Math.cos(angle)), -TUBE_RADIUS * Math.sin(angle)];
  });
  return revolve({ profile: [...circle, circle[0]], uvs: bandUvs(RINGS, 0, 1) });
}
