import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { FoldingPanel } from '@/components/common/FoldingPanel';
import { Label } from '@/components/common/Label';
import { Pill } from '@/components/common/Pill';
import type { SceneNode } from '@/document/model';
import { useIsWide } from '@/hooks/useIsWide';
import { editor } from '@/stores/editorStore';
import { space, TOUCH_TARGET, usePalette } from '@/theme';
import { CameraFields } from './CameraFields';
import { LightFields } from './LightFields';
import { ObjectList } from './ObjectList';
import { deleteNode, duplicateNode } from './sceneActions';
import { SubdivisionField } from './SubdivisionField';
import { TransformFields } from './TransformFields';

function Properties({ node }: { node: SceneNode }): ReactElement {
  return (
    <>
      {node.kind === 'light' && <LightFields node={node} />}
      {node.kind === 'camera' && <CameraFields node={node} />}
      <TransformFields node={node} />
      {node.kind === 'mesh' && <SubdivisionField node={node} />}
    </>
  );
}

interface Props {
  selected: SceneNode | null;
  locked: boolean;
}

/** Docked, it has room for the list and the properties. Under the viewport it shows one of them. */
export function ScenePanel({ selected, locked }: Props): ReactElement {
  const palette = usePalette();
  const wide = useIsWide();
  return (
    <FoldingPanel
      title={selected && !wide ? `Properties: ${selected.name}` : 'Objects'}
      initiallyFolded
    >
      {!selected && <ObjectList />}
      {selected && wide && (
        <>
          <ScrollView nestedScrollEnabled style={styles.list}>
            <ObjectList />
          </ScrollView>
          <Label
            variant="strong"
            role="heading"
            style={[styles.heading, { borderColor: palette.border }]}
          >
            Properties
          </Label>
        </>
      )}
      {selected && (
        <>
          <View style={styles.actions}>
            {!wide && <Pill icon={ChevronLeft} label="Objects" onPress={() => editor.select([])} />}
            <Pill icon={Copy} label="Duplicate" onPress={() => duplicateNode(selected.id)} />
            <Pill
              icon={Trash}
              label="Delete"
              disabled={locked}
              onPress={() => deleteNode(selected.id)}
            />
          </View>
          {locked ? (
            <Banner message={`${selected.name} is locked.`} />
          ) : (
            <Properties key={selected.id} node={selected} />
          )}
        </>
      )}
    </FoldingPanel>
  );
}

const styles = StyleSheet.create({
  // Half a row shows that the list scrolls.
  list: { maxHeight: 5.5 * TOUCH_TARGET },
  heading: { paddingTop: space.md, borderTopWidth: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
