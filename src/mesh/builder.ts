import type { Vec3 } from '@/types/geometry';
import { Refusal } from '@/utils/errors';
import { asVec3 } from '@/utils/math';
import { adjacencyOf, edgeSharpness, findEdge, NONE } from './adjacency';
import { MAX_POLYGONS, NO_CREASES, pointCount, type Creases, type Mesh } from './mesh';
import { uvOnPolygon } from './surfaceUv';
import { mix } from './vectors';

export function checkPolygonLimit(count: number): void {
  if (count > MAX_POLYGONS) {
    throw new Refusal(`The result would have more than ${MAX_POLYGONS / 1e6} million polygons.`);
  }
}

interface AddedPoint {
  readonly position: Vec3;
  /** It morphs as the place this far between two earlier points does. */
  readonly from: number;
  readonly to: number;
  readonly fraction: number;
}

export interface BuiltMesh {
  readonly mesh: Mesh;
  /** For each of the builder's points, its number in the mesh; NONE if no polygon used it. */
  readonly pointNumbers: Int32Array;
}

/**
 * Makes a mesh out of another. It starts with the source's points and no polygons. Whatever is
 * added names where it came from, and so gets its UVs, slot, crease and morphs.
 */
export class MeshBuilder {
  private readonly source: Mesh;
  private readonly sourcePointCount: number;
  private readonly sourceSharpness: Float32Array;
  private readonly addedPoints: AddedPoint[] = [];
  private readonly polygonStarts = [0];
  private readonly cornerPoints: number[] = [];
  private readonly cornerUvs: number[] = [];
  private readonly polygonSlots: number[] = [];
  private readonly creasePoints: number[];
  private readonly creaseSharpness: number[];

  constructor(source: Mesh) {
    this.source = source;
    this.sourcePointCount = pointCount(source);
    this.sourceSharpness = edgeSharpness(source);
    this.creasePoints = Array.from(source.creases.points);
    this.creaseSharpness = Array.from(source.creases.sharpness);
  }

  get polygonCount(): number {
    return this.polygonSlots.length;
  }

  positionOf(point: number): Vec3 {
    return point < this.sourcePointCount
      ? asVec3(this.source.positions, 3 * point)
      : this.addedPoints[point - this.sourcePointCount].position;
  }

  /** A point that morphs along with its parent. */
  addPoint(parent: number, position: Vec3): number {
    return this.record({ position, from: parent, to: parent, fraction: 0 });
  }

  addPointBetween(from: number, to: number, fraction: number): number {
    const position = mix(this.positionOf(from), this.positionOf(to), fraction);
    return this.record({ position, from, to, fraction });
  }

  keepPolygon(polygon: number): void {
    const { polygonStarts, cornerPoints, cornerUvs } = this.source;
    const end = polygonStarts[polygon + 1];
    for (let corner = polygonStarts[polygon]; corner < end; corner++) {
      this.cornerPoints.push(cornerPoints[corner]);
      if (cornerUvs) this.cornerUvs.push(cornerUvs[2 * corner], cornerUvs[2 * corner + 1]);
    }
    this.closePolygon(polygon);
  }

  /**
   * The polygon takes its parent's slot, and the UVs that the parent shows under its points, so
   * paint stays in place. One that has left the parent's surface names other points to look under.
   */
  addPolygon(parent: number, points: readonly number[], uvPoints = points): void {
    for (let at = 0; at < points.length; at++) {
      this.cornerPoints.push(points[at]);
      this.addUv(parent, uvPoints[at]);
    }
    this.closePolygon(parent);
  }

  /** Says that the edge between two points continues a source edge. Unchanged edges need not. */
  continueEdge(sourceEdge: number, from: number, to: number): void {
    if (this.sourceSharpness[sourceEdge] === 0) return;
    this.creasePoints.push(from, to);
    this.creaseSharpness.push(this.sourceSharpness[sourceEdge]);
  }

  /** Polygons keep the order they were added in. Points that none of them uses are dropped. */
  finish(): BuiltMesh {
    const { source } = this;
    const pointNumbers = new Int32Array(this.sourcePointCount + this.addedPoints.length).fill(NONE);
    const cornerPoints = new Uint32Array(this.cornerPoints);
    for (let at = 0; at < cornerPoints.length; at++) pointNumbers[cornerPoints[at]] = 0;
    let usedCount = 0;
    for (let point = 0; point < pointNumbers.length; point++) {
      if (pointNumbers[point] !== NONE) pointNumbers[point] = usedCount++;
    }
    for (let at = 0; at < cornerPoints.length; at++) {
      cornerPoints[at] = pointNumbers[cornerPoints[at]];
    }
    const ofUsedPoints = (values: Float32Array) => renumber(values, pointNumbers, usedCount);
    const uncreased: Mesh = {
      positions: ofUsedPoints(this.extend(source.positions, added => added.position)),
      polygonStarts: new Uint32Array(this.polygonStarts),
      cornerPoints,
      cornerUvs: source.cornerUvs && new Float32Array(this.cornerUvs),
      cornerNormals: null,
      polygonSlots: new Uint16Array(this.polygonSlots),
      creases: NO_CREASES,
      morphTargets: source.morphTargets.map(({ name, deltas }) => ({
        name,
        deltas: ofUsedPoints(this.extend(deltas, inheritedDelta)),
      })),
    };
    const creases = this.survivingCreases(uncreased, pointNumbers);
    return { mesh: { ...uncreased, creases }, pointNumbers };
  }

  private record(point: AddedPoint): number {
    return this.sourcePointCount + this.addedPoints.push(point) - 1;
  }

  private addUv(parent: number, point: number): void {
    const { polygonStarts, cornerPoints, cornerUvs } = this.source;
    if (!cornerUvs) return;
    const end = polygonStarts[parent + 1];
    for (let corner = polygonStarts[parent]; corner < end; corner++) {
      if (cornerPoints[corner] !== point) continue;
      this.cornerUvs.push(cornerUvs[2 * corner], cornerUvs[2 * corner + 1]);
      return;
    }
    const uv = uvOnPolygon(this.source, cornerUvs, parent, this.positionOf(point));
    this.cornerUvs.push(uv[0], uv[1]);
  }

  private closePolygon(parent: number): void {
    this.polygonStarts.push(this.cornerPoints.length);
    checkPolygonLimit(this.polygonSlots.push(this.source.polygonSlots[parent]));
  }

  /** Three numbers for each source point, followed by three for each added one. */
  private extend(
    ofSource: Float32Array,
    valueOf: (added: AddedPoint, earlier: Float32Array) => Vec3,
  ): Float32Array {
    const values = new Float32Array(ofSource.length + 3 * this.addedPoints.length);
    values.set(ofSource);
    this.addedPoints.forEach((added, index) => {
      values.set(valueOf(added, values), ofSource.length + 3 * index);
    });
    return values;
  }

  private survivingCreases(mesh: Mesh, pointNumbers: Int32Array): Creases {
    const byEdge = new Map<number, number>();
    this.creaseSharpness.forEach((sharpness, crease) => {
      const from = pointNumbers[this.creasePoints[2 * crease]];
      const to = pointNumbers[this.creasePoints[2 * crease + 1]];
      const edge = from === NONE || to === NONE ? NONE : findEdge(mesh, from, to);
      if (edge !== NONE) byEdge.set(edge, sharpness);
    });
    if (byEdge.size === 0) return NO_CREASES;
    const { edgePoints } = adjacencyOf(mesh);
    const ends = Array.from(byEdge.keys()).flatMap(edge => [
      edgePoints[2 * edge],
      edgePoints[2 * edge + 1],
    ]);
    return { points: new Uint32Array(ends), sharpness: Float32Array.from(byEdge.values()) };
  }
}

function inheritedDelta({ from, to, fraction }: AddedPoint, deltas: Float32Array): Vec3 {
  return mix(asVec3(deltas, 3 * from), asVec3(deltas, 3 * to), fraction);
}

function renumber(values: Float32Array, pointNumbers: Int32Array, count: number): Float32Array {
  const kept = new Float32Array(3 * count);
  for (let point = 0; point < pointNumbers.length; point++) {
    const at = 3 * pointNumbers[point];
    if (at < 0) continue;
    kept[at] = values[3 * point];
    kept[at + 1] = values[3 * point + 1];
    kept[at + 2] = values[3 * point + 2];
  }
  return kept;
}
