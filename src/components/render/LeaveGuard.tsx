import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { Dialog } from '@/components/common/Dialog';
import { useRender } from '@/stores/renderStore';

/** Leaving the screen frees the render, which may have taken many minutes. */
export function LeaveGuard(): ReactElement | null {
  const navigation = useNavigation();
  const atRisk = useRender(({ state, image, saved }) => state === 'running' || (!!image && !saved));
  const [leave, setLeave] = useState<NavigationAction | null>(null);
  usePreventRemove(atRisk, ({ data }) => setLeave(data.action));
  return (
    leave && (
      <Dialog
        destructive
        icon={Trash}
        title="Discard this render?"
        message="It has not been saved."
        confirmLabel="Discard"
        onConfirm={() => navigation.dispatch(leave)}
        onClose={() => setLeave(null)}
      />
    )
  );
}
