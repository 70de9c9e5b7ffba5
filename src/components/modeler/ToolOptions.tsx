import { useMemo, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { FoldingPanel } from '@/components/common/FoldingPanel';
import { Label } from '@/components/common/Label';
import { ProgressBar } from '@/components/common/ProgressBar';
import { space } from '@/theme';
import { ParameterField } from './ParameterField';
import { sizeOfMesh } from './toolValues';
import type { OpenTool, ToolSession } from './useToolSession';

/** A field reports what was typed only as it loses focus, which pressing a button does not cause. */
function afterTyping(action: () => void): void {
  if (!Keyboard.isVisible()) return action();
  const listener = Keyboard.addListener('keyboardDidHide', () => {
    listener.remove();
    action();
  });
  Keyboard.dismiss();
}

/** Built from the tool's declaration. It is not modal, so the preview can be orbited. */
export function ToolOptions({
  open,
  session,
}: {
  open: OpenTool;
  session: ToolSession;
}): ReactElement {
  const { tool, mesh, values } = open;
  const { refusal, progress } = session;
  const reach = useMemo(() => sizeOfMesh(mesh), [mesh]);
  const footer = (
    <>
      {progress !== null && <ProgressBar fraction={progress} />}
      <View style={styles.buttons}>
        <ActionButton
          label="Cancel"
          variant="secondary"
          onPress={session.cancel}
          style={styles.button}
        />
        <ActionButton
          label="Apply"
          disabled={refusal !== null}
          onPress={() => afterTyping(session.apply)}
          style={styles.button}
        />
      </View>
    </>
  );
  return (
    <FoldingPanel title={tool.name} footer={footer}>
      <Label variant="detail" tone="muted">
        {tool.description}
      </Label>
      {Object.entries(tool.parameters).map(([name, parameter]) => (
        <ParameterField
          key={name}
          parameter={parameter}
          value={values[name]}
          reach={reach}
          onChange={value => session.setValue(name, value)}
        />
      ))}
    </FoldingPanel>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.md },
  button: { flex: 1 },
});
