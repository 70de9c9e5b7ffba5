import Copy from 'lucide-react-native/icons/copy';
import Layers from 'lucide-react-native/icons/layers';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { FoldingPanel } from '@/components/common/FoldingPanel';
import { Label } from '@/components/common/Label';
import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { LayersPanel } from '@/components/layers/LayersPanel';
import type { SceneNode } from '@/document/model';
import { useIsWide } from '@/hooks/useIsWide';
import { space, usePalette } from '@/theme';
import { CameraFields } from './CameraFields';
import { LightFields } from './LightFields';
import { deleteNode, duplicateNode } from './sceneActions';
import { SubdivisionField } from './SubdivisionField';
import { TransformFields } from './TransformFields';

const TABS = [
  { value: 'layers', label: 'Layers', icon: Layers },
  { value: 'properties', label: 'Properties', icon: SlidersHorizontal },
] as const;

type SceneTab = (typeof TABS)[number]['value'];

function Properties({ node, locked }: { node: SceneNode; locked: boolean }): ReactElement {
  return (
    <>
      {locked ? (
        <Banner message={`${node.name} is locked.`} />
      ) : (
        <>
          {node.kind === 'light' && <LightFields node={node} />}
          {node.kind === 'camera' && <CameraFields node={node} />}
          <TransformFields node={node} />
          {node.kind === 'mesh' && <SubdivisionField node={node} />}
        </>
      )}
      <View style={styles.actions}>
        <Pill icon={Copy} label="Duplicate" onPress={() => duplicateNode(node.id)} />
        <Pill icon={Trash} label="Delete" disabled={locked} onPress={() => deleteNode(node.id)} />
      </View>
    </>
  );
}

interface Props {
  selected: SceneNode | null;
  locked: boolean;
}

/** Docked, it has room for the layers and the properties. Under the viewport it shows one of them. */
export function ScenePanel({ selected, locked }: Props): ReactElement {
  const palette = usePalette();
  const wide = useIsWide();
  const [tab, setTab] = useState<SceneTab>('layers');
  const properties = selected ? (
    <Properties key={selected.id} node={selected} locked={locked} />
  ) : (
    <Label tone="muted">Tap an object to see its properties.</Label>
  );
  if (!wide) {
    return (
      <FoldingPanel
        title={selected?.name ?? 'Scene'}
        initiallyFolded
        tabs={<PillRow options={TABS} value={tab} onChange={setTab} />}
      >
        {tab === 'layers' ? <LayersPanel visibleRows={4.4} /> : properties}
      </FoldingPanel>
    );
  }
  return (
    <FoldingPanel title="Layers">
      <LayersPanel visibleRows={6.5} />
      <Label
        variant="strong"
        role="heading"
        style={[styles.heading, { borderColor: palette.border }]}
      >
        Properties
      </Label>
      {properties}
    </FoldingPanel>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.md, borderTopWidth: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
