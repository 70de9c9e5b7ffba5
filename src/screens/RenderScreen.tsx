import Download from 'lucide-react-native/icons/download';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { EditorLayout } from '@/components/common/EditorLayout';
import { FoldingPanel } from '@/components/common/FoldingPanel';
import { LeaveGuard } from '@/components/render/LeaveGuard';
import { RenderOptions } from '@/components/render/RenderOptions';
import { RenderPreview } from '@/components/render/RenderPreview';
import { RenderStatus } from '@/components/render/RenderStatus';
import { useRenderActions } from '@/hooks/useRenderActions';
import { rendering, useRender } from '@/stores/renderStore';
import { space } from '@/theme';

export function RenderScreen(): ReactElement {
  const { saving, start, save } = useRenderActions();
  const running = useRender(render => render.state === 'running');
  const finished = useRender(render => render.image !== null);

  const actions = (
    <View style={styles.actions}>
      <ActionButton
        label={running ? 'Stop' : 'Start render'}
        icon={running ? Square : Play}
        variant={running || finished ? 'secondary' : 'primary'}
        disabled={saving}
        style={styles.action}
        onPress={running ? rendering.stop : start}
      />
      <ActionButton
        label={saving ? 'Saving…' : 'Save'}
        icon={Download}
        variant={finished ? 'primary' : 'secondary'}
        disabled={!finished || saving}
        style={styles.action}
        onPress={save}
      />
    </View>
  );
  const panel = (
    <FoldingPanel title="Settings" footer={actions}>
      <RenderOptions />
    </FoldingPanel>
  );
  return (
    <EditorLayout panel={panel}>
      <RenderPreview />
      <RenderStatus />
      <LeaveGuard />
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm },
  action: { flexGrow: 1 },
});
