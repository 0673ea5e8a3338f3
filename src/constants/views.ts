import type { IconName } from '@/types/icon';
import type { ViewType } from '@/types/library';

export const VIEWS: Record<ViewType, { label: string; icon: IconName }> = {
  list: { label: 'List', icon: 'view-agenda' },
  imageList: { label: 'Image list', icon: 'grid-view' },
  calendar: { label: 'Calendar', icon: 'calendar-month' },
  graph: { label: 'Graph', icon: 'show-chart' },
};
