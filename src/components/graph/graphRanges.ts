import type { GraphRange } from '@/types/viewState';

export const RANGE_LABELS: Record<GraphRange, string> = {
  d30: '30 days',
  d90: '90 days',
  y1: '1 year',
  all: 'All',
};

export const RANGE_OPTIONS = (Object.keys(RANGE_LABELS) as GraphRange[]).map((value) => ({
  value,
  label: RANGE_LABELS[value],
}));
