import Move from 'lucide-react-native/icons/move';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scaling from 'lucide-react-native/icons/scaling';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '@/components/common/IconAction';
import type { TransformMode } from '@/document/transformNodes';
import { space } from '@/theme';

const MODES = [
  { mode: 'move', label: 'Move', icon: Move },
  { mode: 'rotate', label: 'Rotate', icon: RotateCw },
  { mode: 'scale', label: 'Scale', icon: Scaling },
] as const;

interface Props {
  value: TransformMode;
  onChange: (mode: TransformMode) => void;
}

export function GizmoModes({ value, onChange }: Props): ReactElement {
  return (
    <View style={styles.modes}>
      {MODES.map(({ mode, ...look }) => (
        <IconAction
          key={mode}
          {...look}
          floating
          active={mode === value}
          onPress={() => onChange(mode)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  modes: { position: 'absolute', left: space.sm, top: space.sm, gap: space.sm },
});
