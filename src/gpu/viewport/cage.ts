import { adjacencyOf } from '@/mesh/adjacency';
import { type ElementSelection, type Mesh, pointCount } from '@/mesh/mesh';
import { triangulate } from '@/mesh/triangulate';
import { convertSelection, maskOfSelection } from '@/modeling/selection';
import type { Rgba } from '@/types/geometry';
import { memoByIdentity } from '@/utils/memo';
import { arrayBuffer } from './arrayBuffers';
import { CAGE_WGSL } from './cage.wgsl';
import { CAGE_COLOUR, SELECTION_COLOUR } from './colours';
import type { Cage } from './frame';
import { applyRecipe, type Painter, type PipelineRecipe } from './pipeline';

interface Style {
  readonly colour: Rgba;
  /** Both in layout points. */
  readonly radius: number;
  readonly lift: number;
}

function quadRecipe(vertex: string, points: 1 | 2): PipelineRecipe {
  const format = points === 1 ? 'uint32' : 'uint32x2';
  const attributes: GPUVertexAttribute[] = [{ shaderLocation: 0, offset: 0, format }];
  const buffers: GPUVertexBufferLayout[] = [
    { arrayStride: 4 * points, stepMode: 'instance', attributes },
  ];
  return { code: CAGE_WGSL, vertex, buffers, topology: 'triangle-strip', layer: 'tested' };
}

const EDGES = quadRecipe('edgeMain', 2);
const POINTS = quadRecipe('pointMain', 1);
const POLYGONS: PipelineRecipe = {
  code: CAGE_WGSL,
  vertex: 'polygonMain',
  buffers: [{ arrayStride: 4, attributes: [{ shaderLocation: 0, offset: 0, format: 'uint32' }] }],
  layer: 'tested',
};
const HIDDEN_EDGES: PipelineRecipe = { ...EDGES, layer: 'over' };
const HIDDEN_POINTS: PipelineRecipe = { ...POINTS, layer: 'over' };

function selectionTint(alpha: number): Rgba {
  return [SELECTION_COLOUR[0], SELECTION_COLOUR[1], SELECTION_COLOUR[2], alpha];
}

const EDGE: Style = { colour: CAGE_COLOUR, radius: 0.65, lift: 3 };
const POINT_RIM: Style = { colour: [1, 1, 1, 0.9], radius: 4.25, lift: 12 };
const POINT: Style = { colour: CAGE_COLOUR, radius: 3.25, lift: 12 };
const SELECTED_POLYGON: Style = { colour: selectionTint(0.42), radius: 1, lift: 1 };
const SELECTED_EDGE: Style = { colour: SELECTION_COLOUR, radius: 1.4, lift: 5 };
const SELECTED_POINT: Style = { colour: SELECTION_COLOUR, radius: 5, lift: 13 };
const HIDDEN_EDGE: Style = { ...SELECTED_EDGE, colour: selectionTint(0.3), radius: 0.8 };
const HIDDEN_POINT: Style = { ...SELECTED_POINT, colour: selectionTint(0.4), radius: 3.5 };

function pointsOfEdges(mesh: Mesh, selection: ElementSelection): Uint32Array {
  const { edgePoints } = adjacencyOf(mesh);
  const { indices } = convertSelection(mesh, selection, 'edge');
  const ends = new Uint32Array(2 * indices.length);
  for (let at = 0; at < ends.length; at++) ends[at] = edgePoints[2 * indices[at >> 1] + (at & 1)];
  return ends;
}

function pointsOfTriangles(mesh: Mesh, selection: ElementSelection): Uint32Array {
  if (selection.mode !== 'polygon') return new Uint32Array(0);
  const selected = maskOfSelection(mesh, selection);
  const { corners, polygons } = triangulate(mesh);
  const points = new Uint32Array(corners.length);
  let count = 0;
  for (let at = 0; at < corners.length; at++) {
    if (selected[polygons[(at / 3) | 0]]) points[count++] = mesh.cornerPoints[corners[at]];
  }
  return points.slice(0, count);
}

const selectedParts = memoByIdentity((mesh: Mesh) =>
  memoByIdentity((selection: ElementSelection) => ({
    edges: pointsOfEdges(mesh, selection),
    triangles: pointsOfTriangles(mesh, selection),
  })),
);

const allPoints = memoByIdentity((mesh: Mesh) => {
  const points = new Uint32Array(pointCount(mesh));
  for (let point = 0; point < points.length; point++) points[point] = point;
  return points;
});

export function drawCage(painter: Painter, { mesh, matrix, selection }: Cage): void {
  const { device, pass } = painter;
  const draw = (recipe: PipelineRecipe, style: Style, points: Uint32Array): void => {
    if (points.length === 0) return;
    const packed = Float32Array.from([...matrix, ...style.colour, style.radius, style.lift]);
    applyRecipe(painter, recipe, [packed, mesh.positions]);
    pass.setVertexBuffer(0, arrayBuffer(device, points));
    if (recipe === POLYGONS) pass.draw(points.length);
    else pass.draw(4, recipe.vertex === EDGES.vertex ? points.length / 2 : points.length);
  };

  const { edges, triangles } = selectedParts(mesh)(selection);
  draw(POLYGONS, SELECTED_POLYGON, triangles);
  draw(EDGES, EDGE, adjacencyOf(mesh).edgePoints);
  draw(HIDDEN_EDGES, HIDDEN_EDGE, edges);
  draw(EDGES, SELECTED_EDGE, edges);
  if (selection.mode !== 'point') return;
  draw(POINTS, POINT_RIM, allPoints(mesh));
  draw(POINTS, POINT, allPoints(mesh));
  draw(HIDDEN_POINTS, HIDDEN_POINT, selection.indices);
  draw(POINTS, SELECTED_POINT, selection.indices);
}
