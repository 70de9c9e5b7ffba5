import { MAX_NESTING } from '@/document/limits';
import type { StudioDocument } from '@/document/model';
import { imagesOf, withImages } from '@/document/references';
import { depthOf } from '@/document/tree';
import { polygonCount, type Mesh } from '@/mesh/mesh';
import type { MapImage } from '@/types/image';
import { Refusal } from '@/utils/errors';
import { memoByIdentity } from '@/utils/memo';

export const POLYGON_BUDGET = 4_000_000;
export const TEXTURE_BUDGET_MB = 512;

function sameBytes(a: MapImage, b: MapImage): boolean {
  if (a.kind !== 'encoded' || b.kind !== 'encoded' || a.bytes.length !== b.bytes.length)
    return false;
  const left = a.bytes;
  const right = b.bytes;
  let at = left.length - 1;
  while (at >= 0 && left[at] === right[at]) at--;
  return at < 0;
}

/** Images never change, so one that the destination has already need not be held twice. */
export function sharingImages(source: StudioDocument, destination: StudioDocument): StudioDocument {
  if (imagesOf(source).length === 0) return source;
  const held = imagesOf(destination);
  return withImages(
    source,
    memoByIdentity(image => held.find(other => sameBytes(image, other)) ?? image),
  );
}

/** A mesh that several objects share counts once, as it is stored once. */
export function storedPolygons(doc: StudioDocument): number {
  const meshes = new Set<Mesh>();
  doc.nodes.forEach(node => node.kind === 'mesh' && meshes.add(node.mesh));
  return Array.from(meshes).reduce((sum, mesh) => sum + polygonCount(mesh), 0);
}

/** The environment is left out: it stays behind, and is not a map. */
export function mapsOf(doc: StudioDocument): MapImage[] {
  return imagesOf({
    ...doc,
    nodes: new Map(),
    keyframes: new Map(),
    environment: { ...doc.environment, image: null },
  });
}

export function refuseIfOverBudget(destination: StudioDocument, source: StudioDocument): void {
  const polygons = storedPolygons(destination) + storedPolygons(source);
  if (polygons > POLYGON_BUDGET) {
    const millions = Math.ceil(polygons / 1e5) / 10;
    throw new Refusal(
      `Together they would have ${millions} million polygons. The limit is ${POLYGON_BUDGET / 1e6} million.`,
    );
  }
  const maps = new Set([...mapsOf(destination), ...mapsOf(source)]);
  const megabytes = Math.ceil(
    Array.from(maps).reduce((sum, { width, height }) => sum + width * height * 4, 0) / 2 ** 20,
  );
  if (megabytes > TEXTURE_BUDGET_MB) {
    throw new Refusal(
      `Together their textures would need ${megabytes} MB of memory. The limit is ${TEXTURE_BUDGET_MB} MB.`,
    );
  }
  if (depthOf(source, null) >= MAX_NESTING) {
    throw new Refusal(`In a new group its objects would be nested more than ${MAX_NESTING} deep.`);
  }
}
