import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ActionButton } from '@/components/common/ActionButton';
import { EmptyState } from '@/components/common/EmptyState';
import { messageOf } from '@/utils/errors';

/** Starting again lands in the Library, which saves and closes the open project. */
export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <EmptyState failed icon={TriangleAlert} title="Something went wrong" message={messageOf(error)}>
      <ActionButton label="Back to the Library" onPress={() => resetErrorBoundary()} />
    </EmptyState>
  );
}
