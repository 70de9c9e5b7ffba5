import type { ReactNode } from 'react';
import type { Cage } from '@/gpu/viewport/frame';
import type { Mat4, Vec3 } from '@/types/geometry';
import type { Id } from '@/utils/ids';
import type { ViewportTool } from './viewportTool';

export type GizmoMode = 'move' | 'rotate' | 'scale';

/** Handles along the world's axes. They take a touch before the tool does. */
export interface Gizmo {
  readonly mode: GizmoMode;
  readonly origin: Vec3;
  /** The whole change since the drag began, to multiply onto a world matrix from the left. */
  onDrag(worldDelta: Mat4): void;
  onEnd(): void;
  onCancel(): void;
}

export interface ViewportProps {
  readonly tool?: ViewportTool | null;
  /** Nodes to show as selected, along with everything under them. */
  readonly outlinedIds?: readonly Id[];
  readonly cage?: Cage | null;
  readonly gizmo?: Gizmo | null;
  /** Draws lights and cameras. `pickMarker` finds the one under a tap. */
  readonly showMarkers?: boolean;
  /** Laid over the picture. The viewport's own buttons take the top right corner. */
  readonly children?: ReactNode;
}
