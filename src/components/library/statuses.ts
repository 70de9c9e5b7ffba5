import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hammer from 'lucide-react-native/icons/hammer';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import type { Tone } from '@/components/common/Label';
import { PROJECT_STATUSES, type ProjectStatus } from '@/document/model';

export const STATUS_LOOKS: Record<ProjectStatus, { label: string; icon: LucideIcon; tone: Tone }> =
  {
    inProgress: { label: 'In Progress', icon: Hammer, tone: 'warning' },
    finished: { label: 'Finished', icon: CircleCheck, tone: 'accentText' },
    template: { label: 'Template', icon: LayoutTemplate, tone: 'info' },
  };

export type StatusFilter = ProjectStatus | 'all';

export const STATUS_FILTERS: readonly { value: StatusFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...PROJECT_STATUSES.map(value => ({ value, label: STATUS_LOOKS[value].label })),
];
