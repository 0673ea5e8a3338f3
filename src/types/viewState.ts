export type SortDirection = 'asc' | 'desc';

export type GraphRange = 'd30' | 'd90' | 'y1' | 'all';

/** A number, or a day as `YYYY-MM-DD`. */
export type FilterBound = number | string;

export type FilterCondition =
  | { op: 'contains'; value: string }
  | { op: 'equals' | 'lessThan' | 'greaterThan'; value: FilterBound }
  | { op: 'between'; value: [FilterBound, FilterBound] }
  | { op: 'isAnyOf'; value: string[] }
  | { op: 'isTrue' | 'isFalse' | 'hasPhoto' | 'hasNoPhoto' | 'isSet' | 'isEmpty'; value: null };

export type FilterOperator = FilterCondition['op'];

export type Filter = FilterCondition & { fieldId: string };

export interface ViewState {
  sortFieldId: string | null;
  sortDir: SortDirection;
  filters: Filter[];
  groupFieldId: string | null;
  graphRange: GraphRange;
  isTrendVisible: boolean;
}

/** Selects the records that match every filter and every search word. */
export interface RecordCriteria {
  filters: Filter[];
  searchText: string;
}

export type RecordQuery = RecordCriteria & Pick<ViewState, 'sortFieldId' | 'sortDir'>;
