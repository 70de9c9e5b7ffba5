import Aperture from 'lucide-react-native/icons/aperture';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { GpuCanvas, type GpuCanvasHandle } from '@/components/viewport/GpuCanvas';
import { services } from '@/services/hostServices';
import { useRender } from '@/stores/renderStore';
import { space, usePalette } from '@/theme';
import type { Size } from '@/types/geometry';

const draw = (_device: GPUDevice, target: GPUTexture): void =>
  services().renderer.drawPreview(target);

/** The image so far, as large as fits. */
function LiveImage({ width, height }: Size): ReactElement {
  const canvas = useRef<GpuCanvasHandle>(null);
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const samplesDone = useRender(render => render.samplesDone);
  useEffect(() => canvas.current?.redraw(), [samplesDone]);

  const scale = Math.min(room.width / width, room.height / height);
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <View testID="render-preview" role="img" aria-label="Rendered image" style={styles.picture}>
        <GpuCanvas
          ref={canvas}
          draw={draw}
          style={{ width: width * scale, height: height * scale }}
        />
      </View>
    </View>
  );
}

export function RenderPreview(): ReactElement {
  const palette = usePalette();
  const job = useRender(render => render.job);
  const running = useRender(render => render.state === 'running');
  const hasSamples = useRender(render => render.samplesDone > 0);
  const failure = useRender(render => render.failure);

  if (job && hasSamples && failure === null) return <LiveImage {...job.size} />;
  if (running) return <ActivityIndicator size="large" color={palette.accent} style={styles.room} />;
  return (
    <ScrollView contentContainerStyle={styles.message}>
      {failure === null ? (
        <EmptyState
          icon={Aperture}
          title="Ready to render"
          message="The shot is path-traced from the scene’s camera, and gets less grainy with every sample."
        />
      ) : (
        <EmptyState failed icon={CircleAlert} title="Render failed" message={failure} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, margin: space.md, alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, so that its size never feeds back into the room that it is fitted to.
  picture: { position: 'absolute' },
  message: { flexGrow: 1, justifyContent: 'center' },
});
