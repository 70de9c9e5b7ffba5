import { putNodes } from '@/document/edit';
import { evaluate, sceneBounds, worldMatrix } from '@/document/evaluate';
import { type EvaluatedScene, type PlacedCamera, verticalFieldOfView } from '@/document/scene';
import { isLocked } from '@/document/tree';
import {
  eyeOf,
  frameOrbit,
  type Orbit,
  orbitFromEye,
  panOrbit,
  turnOrbit,
  viewOfOrbit,
  zoomOrbit,
} from '@/gpu/viewport/orbit';
import { editor, useEditor } from '@/stores/editorStore';
import { useRender } from '@/stores/renderStore';
import { lookThroughCamera, setOrbit, useView } from '@/stores/viewStore';
import type { Bounds, Size, Vec2 } from '@/types/geometry';
import { centreOfBounds } from '@/utils/bounds';
import { composeMatrix, decomposeMatrix, mat4, vec3 } from '@/utils/math';
import { metresPerPoint } from './projection';
import type { ViewportView } from './viewportTool';

const RADIANS_PER_POINT = 0.008;
const SHOT_SHARE = 0.92;

/** The camera's picture within the viewport, in the shape that it will be rendered. */
export function shotSize({ width, height }: Size): Size {
  const { size } = useRender.getState().settings;
  const aspect = size.width / size.height;
  const shotHeight = SHOT_SHARE * Math.min(height, width / aspect);
  return { width: shotHeight * aspect, height: shotHeight };
}

export function shownScene(): EvaluatedScene {
  return evaluate(editor.doc(), useEditor.getState().frame);
}

export function cameraInUse(): PlacedCamera | null {
  return useView.getState().throughCamera ? shownScene().activeCamera : null;
}

// Set while a gesture moves the camera, so that its pivot holds still.
let cameraGesture: Orbit | null = null;

/** A camera circles the point on its axis that is as far away as the model. */
function orbitOfCamera({ camera, matrix }: PlacedCamera): Orbit {
  const bounds = sceneBounds(shownScene());
  const depth = bounds ? -vec3.transformMat4(centreOfBounds(bounds), mat4.inverse(matrix))[2] : 0;
  return orbitFromEye(matrix, depth > 0 ? depth : camera.focusDistance);
}

export function shownOrbit(): Orbit {
  const camera = cameraInUse();
  return camera ? (cameraGesture ?? orbitOfCamera(camera)) : useView.getState().orbit;
}

export function shownView(size: Size): ViewportView {
  const placed = cameraInUse();
  if (!placed) return viewOfOrbit(shownOrbit(), size);
  const slope = Math.tan(verticalFieldOfView(placed.camera) / 2);
  return viewOfOrbit(shownOrbit(), size, (slope * size.height) / shotSize(size).height);
}

/** False where the camera is locked, or a tool's preview would be committed along with it. */
function moveCamera({ nodeId }: PlacedCamera, orbit: Orbit): boolean {
  const doc = editor.committed();
  const node = doc.nodes.get(nodeId);
  const toolIsPreviewing = !cameraGesture && editor.doc() !== doc;
  if (!node || toolIsPreviewing || isLocked(doc, nodeId)) return false;
  const toParent = mat4.inverse(worldMatrix(doc, node.parentId, useEditor.getState().frame));
  const eye = composeMatrix({ position: eyeOf(orbit), rotation: orbit.rotation, scale: [1, 1, 1] });
  const local = decomposeMatrix(mat4.multiply(toParent, eye));
  cameraGesture = orbit;
  editor.preview(putNodes(doc, { ...node, transform: { ...local, scale: node.transform.scale } }));
  return true;
}

function navigate(orbit: Orbit): void {
  const camera = cameraInUse();
  if (camera && moveCamera(camera, orbit)) return;
  setOrbit(orbit);
  lookThroughCamera(false);
}

/** Makes one undo step of all that the camera did since the last call. */
export function finishNavigation(): void {
  if (!cameraGesture) return;
  cameraGesture = null;
  editor.commitPreview();
}

export function orbitView(from: Vec2, to: Vec2): void {
  const yaw = (from[0] - to[0]) * RADIANS_PER_POINT;
  navigate(turnOrbit(shownOrbit(), yaw, (from[1] - to[1]) * RADIANS_PER_POINT));
}

/** Magnifies by the factor, and carries what was under one point to the other. */
export function pinchView(size: Size, from: Vec2, to: Vec2, factor: number): void {
  const orbit = shownOrbit();
  const zoomed = zoomOrbit(orbit, factor);
  const before = metresPerPoint(shownView(size), orbit.target);
  const after = (before * zoomed.distance) / orbit.distance;
  const shift = (axis: number, centre: number): number =>
    (from[axis] - centre) * before - (to[axis] - centre) * after;
  navigate(panOrbit(zoomed, [shift(0, size.width / 2), -shift(1, size.height / 2)]));
}

export function frameView(bounds: Bounds): void {
  const placed = cameraInUse();
  navigate(
    frameOrbit(shownOrbit(), bounds, placed ? verticalFieldOfView(placed.camera) : undefined),
  );
  finishNavigation();
}
