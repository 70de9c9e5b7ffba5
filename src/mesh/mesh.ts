export interface Creases {
  /** Two points for each creased edge. */
  readonly points: Uint32Array;
  /** 0 to 1, where 1 stays sharp at every subdivision level. */
  readonly sharpness: Float32Array;
}

export interface MorphTarget {
  readonly name: string;
  /** Three numbers for each point. */
  readonly deltas: Float32Array;
}

/**
 * Polygons of any size, counter-clockwise from outside. No array is written to once it is in a
 * mesh, so meshes share arrays and derived data is cached by their identity.
 */
export interface Mesh {
  /** Three numbers for each point. */
  readonly positions: Float32Array;
  /** Polygon p has the corners from polygonStarts[p] up to polygonStarts[p + 1]. */
  readonly polygonStarts: Uint32Array;
  readonly cornerPoints: Uint32Array;
  /** Two numbers for each corner. As in USD, v = 0 is the bottom row of an image. */
  readonly cornerUvs: Float32Array | null;
  /** Imported normals, three numbers for each corner. */
  readonly cornerNormals: Float32Array | null;
  /** For each polygon, an index into its node's materials. */
  readonly polygonSlots: Uint16Array;
  readonly creases: Creases;
  readonly morphTargets: readonly MorphTarget[];
}

export type ElementMode = 'point' | 'edge' | 'polygon';

/** Ascending indices. Edges are numbered by the mesh's adjacency. */
export interface ElementSelection {
  readonly mode: ElementMode;
  readonly indices: Uint32Array;
}

export const MAX_POLYGONS = 2_000_000;

export const NO_CREASES: Creases = { points: new Uint32Array(0), sharpness: new Float32Array(0) };

export function pointCount(mesh: Mesh): number {
  return mesh.positions.length / 3;
}

export function polygonCount(mesh: Mesh): number {
  return mesh.polygonStarts.length - 1;
}

export function triangleCount(mesh: Mesh): number {
  return mesh.cornerPoints.length - 2 * polygonCount(mesh);
}

export function emptySelection(mode: ElementMode): ElementSelection {
  return { mode, indices: new Uint32Array(0) };
}

/** The same polygons on moved points. Imported normals no longer hold, so they go. */
export function withPositions(mesh: Mesh, positions: Float32Array): Mesh {
  return { ...mesh, positions, cornerNormals: null };
}

/** For small meshes that are written out by hand. */
export function meshFromPolygons(
  positions: ArrayLike<number>,
  polygons: readonly (readonly number[])[],
  cornerUvs?: ArrayLike<number>,
): Mesh {
  const polygonStarts = new Uint32Array(polygons.length + 1);
  polygons.forEach((points, polygon) => {
    polygonStarts[polygon + 1] = polygonStarts[polygon] + points.length;
  });
  return {
    positions: Float32Array.from(positions),
    polygonStarts,
    cornerPoints: Uint32Array.from(polygons.flat()),
    cornerUvs: cornerUvs ? Float32Array.from(cornerUvs) : null,
    cornerNormals: null,
    polygonSlots: new Uint16Array(polygons.length),
    creases: NO_CREASES,
    morphTargets: [],
  };
}
