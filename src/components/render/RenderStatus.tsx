import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { Label, type Tone } from '@/components/common/Label';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { RenderState } from '@/services/renderer/renderer';
import { useRender } from '@/stores/renderStore';
import { space } from '@/theme';

const STATES: Record<RenderState, { text: string; tone: Tone }> = {
  idle: { text: 'Ready', tone: 'muted' },
  running: { text: 'Rendering', tone: 'text' },
  stopped: { text: 'Stopped', tone: 'warning' },
  complete: { text: 'Complete', tone: 'accentText' },
  failed: { text: 'Failed', tone: 'error' },
};

export function RenderStatus(): ReactElement | null {
  const { state, job, prepared, samplesDone, traversal, notices, paused } = useRender();
  if (!job) return null;
  const preparing = state === 'running' && traversal === null;
  const { text, tone } = STATES[state];
  return (
    <View style={styles.status}>
      {notices.map(notice => (
        <Banner key={notice} message={notice} />
      ))}
      <View style={styles.row}>
        <Label testID="render-state" variant="strong" tone={tone} aria-live="polite">
          {paused ? 'Paused' : preparing ? 'Preparing the scene' : text}
        </Label>
        <Label testID="render-samples" variant="label" style={styles.counter}>
          {`${samplesDone} / ${job.samplesTarget} samples`}
        </Label>
      </View>
      <ProgressBar fraction={preparing ? prepared : samplesDone / job.samplesTarget} />
      {traversal === 'software' && (
        <Label variant="detail" tone="muted">
          Slower on this device: rays are traced in software.
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  counter: { fontVariant: ['tabular-nums'] },
});
