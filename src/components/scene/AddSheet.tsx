import type { LucideIcon } from 'lucide-react-native';
import Combine from 'lucide-react-native/icons/combine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionRow } from '@/components/common/ActionRow';
import { BottomSheet } from '@/components/common/BottomSheet';
import { declaredIcon } from '@/components/common/declaredIcon';
import { IconAction } from '@/components/common/IconAction';
import { Label } from '@/components/common/Label';
import { LIGHT_TYPES, type SceneNode } from '@/document/model';
import { PRIMITIVES } from '@/modeling/primitives';
import { space } from '@/theme';
import { cameraAt, LIGHT_NAMES, lightAt, primitiveAt, type Focus } from './addNodes';
import { KIND_ICONS, LIGHT_ICONS } from './nodeIcon';
import { addAtFocus } from './sceneActions';

interface Choice {
  readonly label: string;
  readonly icon: LucideIcon;
  create(focus: Focus): SceneNode;
}

const SECTIONS: Record<string, Choice[]> = {
  Shapes: PRIMITIVES.map(({ name, icon, build }) => ({
    label: name,
    icon: declaredIcon(icon),
    create: focus => primitiveAt(focus, name, build()),
  })),
  Lights: LIGHT_TYPES.map(type => ({
    label: LIGHT_NAMES[type],
    icon: LIGHT_ICONS[type],
    create: focus => lightAt(focus, type),
  })),
  Cameras: [{ label: 'Camera', icon: KIND_ICONS.camera, create: cameraAt }],
};

interface Props {
  onAppend: () => void;
  onClose: () => void;
}

export function AddSheet({ onAppend, onClose }: Props): ReactElement {
  const add = (create: Choice['create']) => {
    addAtFocus(create);
    onClose();
  };
  return (
    <BottomSheet title="Add" onClose={onClose}>
      {Object.entries(SECTIONS).map(([title, choices]) => (
        <View key={title} style={styles.section}>
          <Label variant="label" tone="muted" role="heading">
            {title}
          </Label>
          <View style={styles.grid}>
            {choices.map(({ label, icon, create }) => (
              <View key={label} style={styles.cell}>
                <IconAction
                  icon={icon}
                  label={`Add ${label}`}
                  caption={label}
                  floating
                  onPress={() => add(create)}
                  style={styles.tile}
                />
              </View>
            ))}
          </View>
        </View>
      ))}
      <ActionRow
        icon={Combine}
        label="Append project"
        description="Bring another project in as a group"
        onPress={onAppend}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs, marginBottom: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  cell: { width: '25%', padding: space.xs },
  tile: { minHeight: 68, gap: space.sm },
});
