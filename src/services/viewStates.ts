import { DEFAULT_VIEW_STATE, normalizeViewState } from '@/domain/viewState';
import type { ViewState } from '@/types/viewState';

import { readLibrary } from './access';
import type { ServiceContext } from './context';

export function getViewState(context: ServiceContext, libraryId: string): Promise<ViewState> {
  return readLibrary(context, libraryId, async (tables, { fields }) =>
    normalizeViewState((await tables.viewStates.get(libraryId)) ?? DEFAULT_VIEW_STATE, fields),
  );
}

/**
 * View state is not backed-up data, so saving it emits no change. It is one atomic statement, and runs without a
 * transaction because the query for the new view waits behind it.
 */
export function saveViewState(
  context: ServiceContext,
  libraryId: string,
  viewState: ViewState,
): Promise<void> {
  return readLibrary(context, libraryId, (tables, { fields }) =>
    tables.viewStates.save(libraryId, normalizeViewState(viewState, fields)),
  );
}
