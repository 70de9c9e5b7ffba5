import CircleDot from 'lucide-react-native/icons/circle-dot';
import Slash from 'lucide-react-native/icons/slash';
import Pentagon from 'lucide-react-native/icons/pentagon';
import SquareDashedMousePointer from 'lucide-react-native/icons/square-dashed-mouse-pointer';
import SquareCheck from 'lucide-react-native/icons/square-check';
import SquareX from 'lucide-react-native/icons/square-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '@/components/common/IconAction';
import { usePalette } from '@/theme';
import type { Modeler } from './useModeler';

const MODES = [
  { mode: 'point', label: 'Point', icon: CircleDot },
  { mode: 'edge', label: 'Edge', icon: Slash },
  { mode: 'polygon', label: 'Polygon', icon: Pentagon },
] as const;

export function SelectionBar({ modeler }: { modeler: Modeler }): ReactElement {
  const palette = usePalette();
  const { selection } = modeler;
  return (
    <>
      {MODES.map(({ mode, ...look }) => (
        <IconAction
          key={mode}
          {...look}
          caption
          active={selection.mode === mode}
          onPress={() => modeler.setMode(mode)}
        />
      ))}
      <View style={[styles.divider, { backgroundColor: palette.border }]} />
      <IconAction
        icon={SquareDashedMousePointer}
        label="Box"
        caption
        active={modeler.boxing}
        onPress={modeler.toggleBoxing}
      />
      <IconAction icon={SquareCheck} label="Select all" caption="All" onPress={modeler.selectAll} />
      <IconAction
        icon={SquareX}
        label="Select none"
        caption="None"
        disabled={selection.indices.length === 0}
        onPress={modeler.selectNone}
      />
    </>
  );
}

const styles = StyleSheet.create({ divider: { width: 1, height: 32 } });
