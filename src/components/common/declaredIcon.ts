import type { LucideIcon } from 'lucide-react-native';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Box from 'lucide-react-native/icons/box';
import Cone from 'lucide-react-native/icons/cone';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Globe from 'lucide-react-native/icons/globe';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Move3d from 'lucide-react-native/icons/move-3d';
import Square from 'lucide-react-native/icons/square';
import SquareRoundCorner from 'lucide-react-native/icons/square-round-corner';
import SquareSplitHorizontal from 'lucide-react-native/icons/square-split-horizontal';
import SquareSquare from 'lucide-react-native/icons/square-square';
import Torus from 'lucide-react-native/icons/torus';
import Trash from 'lucide-react-native/icons/trash';

// Listed one by one, since looking a name up in the whole set would bundle 3 MB of icons.
const ICONS: Partial<Record<string, LucideIcon>> = {
  'arrow-up-from-line': ArrowUpFromLine,
  box: Box,
  cone: Cone,
  cylinder: Cylinder,
  globe: Globe,
  'grid-3x3': Grid3x3,
  'move-3d': Move3d,
  square: Square,
  'square-round-corner': SquareRoundCorner,
  'square-split-horizontal': SquareSplitHorizontal,
  'square-square': SquareSquare,
  torus: Torus,
  'trash-2': Trash,
};

/** The icon that a tool's or primitive's declaration names. A name not listed here gets a box. */
export function declaredIcon(name: string): LucideIcon {
  return ICONS[name] ?? Box;
}
