import type { EvaluatedScene } from '@/document/scene';
import type { ElementSelection, Mesh } from '@/mesh/mesh';
import type { Mat4, Rgb } from '@/types/geometry';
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

/** Everything in one picture of the viewport. */
export interface ViewportFrame {
  readonly scene: EvaluatedScene;
  readonly view: OrbitView;
  readonly backdrop: Backdrop;
  /** The distance to the view's target, which sets the grid's spacing. No grid without it. */
  readonly gridDistance?: number;
  readonly outlinedIds?: ReadonlySet<Id>;
  readonly cage?: Cage | null;
}
