import type { MapChannel } from '@/document/model';
import type { Mat4, Rgb, Size } from '@/types/geometry';

export interface Brush {
  readonly channel: MapChannel;
  /** Linear. Grey for the metallic and roughness maps. */
  readonly colour: Rgb;
  /** The diameter on the screen, in layout points. */
  readonly size: number;
  /** What a whole stroke reaches, however often it crosses itself. */
  readonly opacity: number;
  /** The share of the radius at full strength. */
  readonly hardness: number;
}

/** The view that a stroke is made in. Its size is in layout points. */
export interface StrokeView extends Size {
  readonly viewProjection: Mat4;
  readonly eyeMatrix: Mat4;
}
