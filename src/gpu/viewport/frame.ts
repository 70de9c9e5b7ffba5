import type { EvaluatedScene } from '@/document/scene';
import type { ElementSelection, Mesh } from '@/mesh/mesh';
import type { Mat4, Rgb, Rgba, Vec2 } from '@/types/geometry';
import type { Id } from '@/utils/ids';
import type { OrbitView } from './orbit';

/** A mesh being edited, shown as points and edges over its surface. */
export interface Cage {
  readonly mesh: Mesh;
  readonly matrix: Mat4;
  readonly selection: ElementSelection;
}

/** Display colours: sRGB from 0 to 1, not linear light. */
export interface Backdrop {
  readonly top: Rgb;
  readonly bottom: Rgb;
  readonly grid: Rgb;
}

/** A flat mark over the picture, in layout points. A line has round ends, so it can be a dot. */
export interface Stroke {
  readonly shape: 'line' | 'box' | 'arrowhead';
  readonly from: Vec2;
  readonly to: Vec2;
  readonly width: number;
  /** A display colour. */
  readonly colour: Rgba;
}

/** Everything in one picture of the viewport. */
export interface ViewportFrame {
  readonly scene: EvaluatedScene;
  readonly view: OrbitView;
  readonly backdrop: Backdrop;
  /** The distance to the view's target, which sets the grid's spacing. No grid without it. */
  readonly gridDistance?: number;
  readonly outlinedIds?: ReadonlySet<Id>;
  readonly cage?: Cage | null;
  readonly strokes?: readonly Stroke[];
}
