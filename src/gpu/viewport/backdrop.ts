import { vec3 } from '@/utils/math';
import { BACKDROP_WGSL, GRID_WGSL } from './backdrop.wgsl';
import type { Backdrop, ViewportFrame } from './frame';
import type { OrbitView } from './orbit';
import { applyRecipe, type Painter, type PipelineRecipe } from './pipeline';

const BACKDROP: PipelineRecipe = { code: BACKDROP_WGSL, layer: 'over' };
const GRID: PipelineRecipe = { code: GRID_WGSL, topology: 'triangle-strip', layer: 'tested' };
// In distances to the view's target.
const GRID_RADIUS = 4;
const WIDEST_FINE_CELL = 0.12;

/** The finest lines are a power of ten apart, and fade as the next power takes over. */
export function gridScale(distance: number): { spacing: number; fade: number } {
  const level = Math.log10(distance * WIDEST_FINE_CELL);
  return { spacing: 10 ** Math.floor(level), fade: level - Math.floor(level) };
}

/** The ground, or in a parallel view the plane that faces the eye. */
function gridAxes({ orthographic, eyeMatrix }: OrbitView): [number, number] {
  if (orthographic && Math.abs(eyeMatrix[8]) > 0.9) return [2, 1];
  if (orthographic && Math.abs(eyeMatrix[10]) > 0.9) return [0, 1];
  return [0, 2];
}

export function drawBackdrop(painter: Painter, { top, bottom }: Backdrop): void {
  applyRecipe(painter, BACKDROP, [Float32Array.from([...top, 0, ...bottom])]);
  painter.pass.draw(3);
}

export function drawGrid(painter: Painter, { view, backdrop, gridDistance }: ViewportFrame): void {
  if (gridDistance === undefined) return;
  const { spacing, fade } = gridScale(gridDistance);
  const axes = gridAxes(view);
  const target = vec3.transformMat4([0, 0, -gridDistance], view.eyeMatrix);
  const centre = axes.map(axis => target[axis]);
  const grid = [...backdrop.grid, fade, ...centre, spacing, gridDistance * GRID_RADIUS, ...axes];
  applyRecipe(painter, GRID, [Float32Array.from(grid)]);
  painter.pass.draw(4);
}
