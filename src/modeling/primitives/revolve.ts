import { meshFromPolygons, type Mesh } from '@/mesh/mesh';
import type { Vec2 } from '@/types/geometry';
import { UV_MARGIN } from './uvMargin';

const SEGMENTS_AROUND = 32;

/** Takes the fraction of a turn about Y, and the index of a place in the profile. */
export type UvLayout = (turn: number, ring: number) => Vec2;

export interface Revolution {
  /** Radius and height, upwards on the outside. One that ends on its first place is a closed loop. */
  readonly profile: readonly Vec2[];
  readonly uvs: UvLayout;
  readonly bottomUvs?: UvLayout;
  readonly topUvs?: UvLayout;
}

/** Unrolls the rings up to the last into a band of the map. */
export function bandUvs(lastRing: number, bottom: number, top: number): UvLayout {
  return (turn, ring) => [
    UV_MARGIN + turn * (1 - 2 * UV_MARGIN),
    bottom + UV_MARGIN + (ring / lastRing) * (top - bottom - 2 * UV_MARGIN),
  ];
}

/** A disc that fills a square of the map, for a surface that faces up (1) or down (−1). */
export function discUvs([u, v]: Vec2, radius: number, facing: 1 | -1): UvLayout {
  return turn => [
    u + (radius - UV_MARGIN) * Math.sin(2 * Math.PI * turn),
    v - facing * (radius - UV_MARGIN) * Math.cos(2 * Math.PI * turn),
  ];
}

/** Turns a profile about Y. A radius of 0 is a single point, and an end with UVs gets a cap. */
export function revolve({ profile, uvs, bottomUvs, topUvs }: Revolution): Mesh {
  const steps = Array.from({ length: SEGMENTS_AROUND }, (_, step) => step);
  const positions: number[] = [];
  const ringStarts: number[] = [];
  profile.forEach((place, ring) => {
    if (ring > 0 && place === profile[0]) {
      ringStarts.push(0);
      return;
    }
    const [radius, height] = place;
    ringStarts.push(positions.length / 3);
    for (const step of radius === 0 ? [0] : steps) {
      const angle = (2 * Math.PI * step) / SEGMENTS_AROUND;
      positions.push(radius * Math.sin(angle), height, radius * Math.cos(angle));
    }
  });

  const polygons: number[][] = [];
  const cornerUvs: number[] = [];
  const isPole = (ring: number) => profile[ring][0] === 0;
  const addPolygon = (layout: UvLayout, corners: Vec2[]) => {
    polygons.push(
      corners.map(([step, ring]) => ringStarts[ring] + (isPole(ring) ? 0 : step % SEGMENTS_AROUND)),
    );
    for (const [step, ring] of corners) cornerUvs.push(...layout(step / SEGMENTS_AROUND, ring));
  };
  const side = (ring: number, from: number, to: number): Vec2[] =>
    (isPole(ring) ? [(from + to) / 2] : [from, to]).map(step => [step, ring]);
  const lastRing = profile.length - 1;
  for (let ring = 0; ring < lastRing; ring++) {
    for (const step of steps) {
      addPolygon(uvs, [...side(ring, step, step + 1), ...side(ring + 1, step + 1, step)]);
    }
  }
  if (bottomUvs)
    addPolygon(
      bottomUvs,
      steps.map(step => [SEGMENTS_AROUND - step, 0]),
    );
  if (topUvs)
    addPolygon(
      topUvs,
      steps.map(step => [step, lastRing]),
    );
  return meshFromPolygons(positions, polygons, cornerUvs);
}
