import {
  DEFAULT_VIEW_STATE,
  getOpeningView,
  normalizeLibraryViews,
  normalizeViewState,
} from '@/domain/viewState';
import type { Library } from '@/types/library';

import { buildField } from '../support/builders';

const graphLibrary = {
  defaultView: 'graph',
  calendarFieldId: 'date',
  graphXFieldId: 'date',
  graphYFieldId: 'number',
} as Library;

test('normalizeViewState drops the sort, group and filters of a deleted field', () => {
  const filters = [{ fieldId: 'deleted', op: 'isTrue', value: null } as const];
  const viewState = { ...DEFAULT_VIEW_STATE, sortFieldId: 'deleted', groupFieldId: 'deleted', filters };

  expect(normalizeViewState(viewState, [buildField('text')])).toEqual(DEFAULT_VIEW_STATE);
});

test('normalizeLibraryViews repoints the calendar to a remaining date field', () => {
  expect(normalizeLibraryViews(graphLibrary, [buildField('dateTime')]).calendarFieldId).toBe('dateTime');
});

test('normalizeLibraryViews replaces an unavailable default view with the list', () => {
  expect(normalizeLibraryViews(graphLibrary, [buildField('date')]).defaultView).toBe('list');
});

test.each([
  [1, 'list'],
  [2, 'graph'],
])('a graph library with %d records opens as %s', (recordCount, expectedView) => {
  expect(getOpeningView(graphLibrary, recordCount)).toBe(expectedView);
});
