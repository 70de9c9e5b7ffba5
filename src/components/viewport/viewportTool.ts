import type { Mat4, Ray, Size, Vec2 } from '@/types/geometry';

/** How the viewport sees the world. Its size is in layout points. */
export interface ViewportView extends Size {
  /** World to clip space, with depth 0 at the near plane and 1 at the far one. */
  readonly viewProjection: Mat4;
  /** The eye's place in the world. It looks along −Z. */
  readonly eyeMatrix: Mat4;
  readonly orthographic: boolean;
}

export interface ViewportTouch {
  /** Layout points from the viewport's top left. */
  readonly point: Vec2;
  /** World space, through that point, with a unit direction. */
  readonly ray: Ray;
  readonly view: ViewportView;
}

export interface ViewportDrag {
  move(touch: ViewportTouch): void;
  end(): void;
  /** A second finger came down, or the system took the touch. */
  cancel(): void;
}

/** What one finger does in a viewport. */
export interface ViewportTool {
  tap?(touch: ViewportTouch): void;
  /** Comes after the first touch's own tap. */
  doubleTap?(touch: ViewportTouch): void;
  /** Given where the finger came down, once it has moved. Null orbits instead. */
  beginDrag?(touch: ViewportTouch): ViewportDrag | null;
}
