import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Dialog } from '@/components/common/Dialog';
import { Label } from '@/components/common/Label';
import type { LibraryReport } from '@/hooks/useLibrary';

interface Props {
  report: LibraryReport;
  onClose: () => void;
}

/** Why a file was refused, or what was left out of one that was read. */
export function ReportDialog({ report, onClose }: Props): ReactElement {
  if (report.kind === 'failure') {
    const { title, message } = report;
    return (
      <Dialog destructive icon={CircleAlert} title={title} message={message} onClose={onClose} />
    );
  }
  return (
    <Dialog icon={Info} title="Some things were left out" closeLabel="Continue" onClose={onClose}>
      {report.notices.map((notice, index) => (
        <Label key={index} tone="muted">
          • {notice}
        </Label>
      ))}
    </Dialog>
  );
}
