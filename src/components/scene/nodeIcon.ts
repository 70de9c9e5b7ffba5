import type { LucideIcon } from 'lucide-react-native';
import Box from 'lucide-react-native/icons/box';
import Boxes from 'lucide-react-native/icons/boxes';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Folder from 'lucide-react-native/icons/folder';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import Sun from 'lucide-react-native/icons/sun';
import Video from 'lucide-react-native/icons/video';
import type { LightType, SceneNode } from '@/document/model';

export const LIGHT_ICONS: Record<LightType, LucideIcon> = {
  directional: Sun,
  point: Lightbulb,
  spot: Flashlight,
  area: RectangleHorizontal,
};
export const KIND_ICONS = { mesh: Box, camera: Video, group: Folder, clone: Boxes };

export function nodeIcon(node: SceneNode): LucideIcon {
  return node.kind === 'light' ? LIGHT_ICONS[node.light.type] : KIND_ICONS[node.kind];
}
