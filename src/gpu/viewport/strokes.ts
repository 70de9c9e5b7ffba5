import type { Stroke } from './frame';
import { applyRecipe, type Painter, type PipelineRecipe } from './pipeline';
import { SHAPE_CODES, STROKES_WGSL } from './strokes.wgsl';

const STROKES: PipelineRecipe = { code: STROKES_WGSL, topology: 'triangle-strip', layer: 'over' };
const FLOATS_PER_STROKE = 12;

export function drawStrokes(painter: Painter, strokes: readonly Stroke[]): void {
  if (strokes.length === 0) return;
  const packed = new Float32Array(FLOATS_PER_STROKE * strokes.length);
  strokes.forEach(({ from, to, colour, width, shape }, index) => {
    const at = FLOATS_PER_STROKE * index;
    packed.set(from, at);
    packed.set(to, at + 2);
    packed.set(colour, at + 4);
    packed[at + 8] = width / 2;
    packed[at + 9] = SHAPE_CODES[shape];
  });
  applyRecipe(painter, STROKES, [packed]);
  painter.pass.draw(4, strokes.length);
}
