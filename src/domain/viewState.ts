import type { Field } from '@/types/field';
import type { Library, ViewType } from '@/types/library';
import type { SortDirection, ViewState } from '@/types/viewState';

import { isChoiceField, isDateField, isNumberField } from './fieldTypes';
import { findField } from './fieldValues';
import { normalizeFilter } from './filters';

export const DEFAULT_VIEW_STATE: ViewState = {
  sortFieldId: null,
  sortDir: 'asc',
  filters: [],
  groupFieldId: null,
  graphRange: 'all',
  isTrendVisible: false,
};

export function isViewAvailable(view: ViewType, fields: readonly Field[]): boolean {
  if (view === 'calendar') return fields.some(isDateField);
  if (view === 'graph') return fields.some(isDateField) && fields.some(isNumberField);
  return true;
}

/** Returns the default view, or List while the library has too few records for that view to show anything. */
export function getOpeningView({ defaultView }: Library, recordCount: number): ViewType {
  return recordCount >= (defaultView === 'graph' ? 2 : 1) ? defaultView : 'list';
}

/** The latest date and the highest rating come first; other types ascend. */
export function getDefaultDirection(field: Field): SortDirection {
  return isDateField(field) || field.type === 'rating' ? 'desc' : 'asc';
}

export function isGroupableField(field: Field): boolean {
  return isChoiceField(field) || isDateField(field) || field.type === 'checkbox' || field.type === 'rating';
}

function resolveFieldId(candidates: readonly Field[], fieldId: string | null): string | null {
  return (findField(candidates, fieldId) ?? candidates[0])?.id ?? null;
}

/** Points the calendar and graph at fields that exist, and replaces an unavailable default view with List. */
export function normalizeLibraryViews(library: Library, fields: readonly Field[]): Library {
  const dateFields = fields.filter(isDateField);
  return {
    ...library,
    defaultView: isViewAvailable(library.defaultView, fields) ? library.defaultView : 'list',
    calendarFieldId: resolveFieldId(dateFields, library.calendarFieldId),
    graphXFieldId: resolveFieldId(dateFields, library.graphXFieldId),
    graphYFieldId: resolveFieldId(fields.filter(isNumberField), library.graphYFieldId),
  };
}

/** Drops the filters, sort and grouping that do not apply to `fields`. */
export function normalizeViewState(viewState: ViewState, fields: readonly Field[]): ViewState {
  return {
    ...viewState,
    sortFieldId: findField(fields, viewState.sortFieldId)?.id ?? null,
    groupFieldId: findField(fields.filter(isGroupableField), viewState.groupFieldId)?.id ?? null,
    filters: viewState.filters.flatMap(
      (filter) => normalizeFilter(filter, findField(fields, filter.fieldId)) ?? [],
    ),
  };
}
