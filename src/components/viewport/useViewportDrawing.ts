import { useCallback } from 'react';
import { useNotify } from '@/contexts';
import { withDescendants } from '@/document/tree';
import { mapTextures } from '@/gpu/textures/mapTextures';
import { DARK_BACKDROP, LIGHT_BACKDROP } from '@/gpu/viewport/colours';
import { drawViewport } from '@/gpu/viewport/drawViewport';
import type { Backdrop, ViewportFrame } from '@/gpu/viewport/frame';
import { mapsOfScene } from '@/gpu/viewport/surfaces';
import { services } from '@/services/hostServices';
import { editor } from '@/stores/editorStore';
import { requestRedraw } from '@/stores/viewStore';
import { usePalette } from '@/theme';
import type { MapImage } from '@/types/image';
import { messageOf } from '@/utils/errors';
import { gizmoStrokes } from './gizmoStrokes';
import { markerStrokes, shotStrokes } from './markerStrokes';
import type { GpuCanvasProps } from './useCanvasDrawing';
import { cameraInUse, shotSize, shownOrbit, shownScene, shownView } from './viewNavigation';
import type { ViewportLive } from './viewportActions';

const undecodable = new WeakSet<MapImage>();

function currentFrame(
  { props, size, heldHandle }: ViewportLive,
  backdrop: Backdrop,
): ViewportFrame {
  const scene = shownScene();
  const view = shownView(size);
  const outlinedIds = withDescendants(editor.doc(), props.outlinedIds ?? []);
  const strokes = [
    ...(cameraInUse() ? shotStrokes(size, shotSize(size)) : []),
    ...(props.showMarkers ? markerStrokes(view, scene, outlinedIds) : []),
    ...(props.gizmo ? gizmoStrokes(view, props.gizmo, heldHandle) : []),
  ];
  const gridDistance = shownOrbit().distance;
  return { scene, view, backdrop, gridDistance, outlinedIds, cage: props.cage, strokes };
}

export function useViewportDrawing(live: ViewportLive): GpuCanvasProps['draw'] {
  const backdrop = usePalette().dark ? DARK_BACKDROP : LIGHT_BACKDROP;
  const notify = useNotify();
  return useCallback(
    (device, target) => {
      const frame = currentFrame(live, backdrop);
      const maps = mapTextures(device, services().images);
      const shownMaps = mapsOfScene(frame.scene);
      maps.retain(shownMaps);
      for (const image of shownMaps) {
        if (maps.peek(image) || undecodable.has(image)) continue;
        maps.load(image).then(requestRedraw, error => {
          if (undecodable.has(image)) return;
          undecodable.add(image);
          notify(`A texture cannot be shown: ${messageOf(error)}`, 'warning');
        });
      }
      drawViewport(device, target, frame, maps);
    },
    [live, backdrop, notify],
  );
}
