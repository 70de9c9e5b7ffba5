import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { ActionRow } from '@/components/common/ActionRow';
import { BottomSheet } from '@/components/common/BottomSheet';
import { useNotify } from '@/contexts';
import { changePrefs, usePrefs } from '@/stores/prefsStore';
import { messageOf } from '@/utils/errors';

const THEMES = [
  { theme: 'dark', label: 'Dark', icon: Moon },
  { theme: 'light', label: 'Light', icon: Sun },
  { theme: 'system', label: 'Match the device', icon: Smartphone },
] as const;

export function AppearanceSheet({ onClose }: { onClose: () => void }): ReactElement {
  const notify = useNotify();
  const chosen = usePrefs(prefs => prefs.theme);
  return (
    <BottomSheet title="Appearance" onClose={onClose}>
      {THEMES.map(({ theme, label, icon }) => (
        <ActionRow
          key={theme}
          icon={icon}
          label={label}
          selected={theme === chosen}
          onPress={() => {
            onClose();
            changePrefs({ theme }).catch(error => notify(messageOf(error), 'error'));
          }}
        />
      ))}
    </BottomSheet>
  );
}
