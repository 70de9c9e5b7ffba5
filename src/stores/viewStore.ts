import { create } from 'zustand';
import { evaluate, sceneBounds } from '@/document/evaluate';
import { frameOrbit, HOME_ORBIT, type Orbit, visibleSpan } from '@/gpu/viewport/orbit';
import type { Bounds, Quat, Vec3 } from '@/types/geometry';
import { asQuat, quat } from '@/utils/math';
import { useEditor } from './editorStore';

export type ViewName = 'Top' | 'Front' | 'Right' | 'Perspective';

export interface ViewState {
  /** Shared by every screen, so the model stays put from one to the next. */
  readonly orbit: Orbit;
  readonly name: ViewName;
  /** Shows the active camera's shot in place of the orbit. */
  readonly throughCamera: boolean;
}

const NEXT_VIEW: Record<ViewName, ViewName> = {
  Perspective: 'Top',
  Top: 'Front',
  Front: 'Right',
  Right: 'Perspective',
};
const VIEW_ROTATIONS: Record<ViewName, Quat> = {
  Top: asQuat(quat.fromAxisAngle([1, 0, 0], -Math.PI / 2)),
  Front: [0, 0, 0, 1],
  Right: asQuat(quat.fromAxisAngle([0, 1, 0], Math.PI / 2)),
  Perspective: HOME_ORBIT.rotation,
};
const HOME_VIEW: ViewState = { orbit: HOME_ORBIT, name: 'Perspective', throughCamera: false };

export const useView = create<ViewState>(() => HOME_VIEW);

export function setOrbit(orbit: Orbit): void {
  useView.setState(({ name }) => ({ orbit, name: orbit.orthographic ? name : 'Perspective' }));
}

export function cycleView(): void {
  useView.setState(({ orbit, name: current, throughCamera }) => {
    if (throughCamera) return { throughCamera: false };
    const name = NEXT_VIEW[current];
    const orthographic = name !== 'Perspective';
    return { name, orbit: { ...orbit, rotation: VIEW_ROTATIONS[name], orthographic } };
  });
}

export function frameBounds(bounds: Bounds | null): void {
  if (bounds) setOrbit(frameOrbit(useView.getState().orbit, bounds));
}

export function lookThroughCamera(on: boolean): void {
  useView.setState({ throughCamera: on });
}

/** The view's centre, the eye's distance from it, and the metres that its shorter side spans. */
export function viewFocus(): { target: Vec3; distance: number; span: number } {
  const { orbit } = useView.getState();
  return { target: orbit.target, distance: orbit.distance, span: visibleSpan(orbit) };
}

const redrawListeners = new Set<() => void>();

/** For a change that no store shows, such as paint on a texture. */
export function requestRedraw(): void {
  redrawListeners.forEach(listener => listener());
}

export function onRedrawRequest(listener: () => void): () => void {
  redrawListeners.add(listener);
  return () => {
    redrawListeners.delete(listener);
  };
}

function frameOpenProject(): void {
  const { committed, frame } = useEditor.getState();
  useView.setState(HOME_VIEW);
  if (committed) frameBounds(sceneBounds(evaluate(committed, frame)));
}

// A phone loads modules on first use, so a project may be open already.
frameOpenProject();
useEditor.subscribe(({ committed }, before) => {
  if (committed && committed.project.id !== before.committed?.project.id) frameOpenProject();
});
