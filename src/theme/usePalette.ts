import { useColorScheme } from 'react-native';
import { usePrefs } from '@/stores/prefsStore';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palettes';

export function usePalette(): Palette {
  const chosen = usePrefs(prefs => prefs.theme);
  const system = useColorScheme();
  return (chosen === 'system' ? system : chosen) === 'light' ? LIGHT_PALETTE : DARK_PALETTE;
}
