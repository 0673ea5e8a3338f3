import type { Field } from '@/types/field';
import type { FieldValue, LibraryRecord } from '@/types/record';
import type { Filter, RecordQuery } from '@/types/viewState';

// Sort, filter and search in plain JavaScript. It shares no code with the app.

const TEXT_TYPES = ['text', 'longText', 'url', 'email'];
const SEARCHED_TYPES = [...TEXT_TYPES, 'phone', 'singleChoice', 'multiChoice'];

const ignoreCase = (text: string) => text.replace(/[İı]/g, 'i').toLowerCase().replace(/ß/g, 'ss');
const ignoreAccents = (text: string) => ignoreCase(text).normalize('NFD').replace(/\p{M}/gu, '');
const keepDigits = (text: string) => text.replace(/\D/g, '');

function toComparable({ type }: Field, value: FieldValue) {
  if (type === 'phone') return keepDigits(String(value));
  if (type === 'dateTime') return String(value).slice(0, 10);
  return TEXT_TYPES.includes(type) ? ignoreCase(String(value)) : value;
}

function matchesFilter(field: Field, value: FieldValue | undefined, filter: Filter) {
  if (filter.value === null)
    return ['isTrue', 'hasPhoto', 'isSet'].includes(filter.op) === (value !== undefined);
  if (value === undefined) return false;
  if (filter.op === 'isAnyOf') return [value].flat().some((option) => filter.value.includes(String(option)));
  const actual = toComparable(field, value);
  const [first, second] = [filter.value].flat().map((bound) => toComparable(field, bound));
  if (filter.op === 'contains') return String(actual).includes(String(first));
  if (filter.op === 'lessThan') return actual < first;
  if (filter.op === 'greaterThan') return actual > first;
  if (filter.op === 'equals') return actual === first;
  return (actual >= first && actual <= second) || (actual >= second && actual <= first);
}

function matchesSearch(fields: Field[], { values }: LibraryRecord, searchText: string) {
  const texts = fields
    .filter(({ id, type }) => SEARCHED_TYPES.includes(type) && id in values)
    .flatMap(({ id, type }) => [values[id], type === 'phone' ? keepDigits(String(values[id])) : ''].flat())
    .map((text) => ignoreAccents(String(text)));
  const words = ignoreAccents(searchText).split(' ').filter(Boolean);
  return words.every((word) => texts.some((text) => text.includes(word)));
}

function getSortKey(field: Field, value: FieldValue | undefined) {
  if (field.type === 'checkbox') return value ? 1 : 0;
  if (value === undefined) return undefined;
  if (field.type === 'secret') return 0;
  if (field.type === 'dateTime') return Date.parse(String(value));
  if (field.type === 'phone') return keepDigits(String(value));
  if (field.type === 'image') return [value].flat().length;
  if (field.options.length > 0) return field.options.findIndex((option) => [value].flat().includes(option));
  return value;
}

/** `records` must be newest first. */
export function runReferenceQuery(
  fields: Field[],
  records: LibraryRecord[],
  query: RecordQuery,
  languageTag: string,
) {
  const getField = (fieldId: string | null) => fields.find(({ id }) => id === fieldId)!;
  const matches = records.filter(
    (record) =>
      matchesSearch(fields, record, query.searchText) &&
      query.filters.every((filter) =>
        matchesFilter(getField(filter.fieldId), record.values[filter.fieldId], filter),
      ),
  );
  const sortField = getField(query.sortFieldId);
  if (!sortField) return matches;

  const collator = new Intl.Collator(languageTag, { numeric: true, sensitivity: 'accent' });
  return matches.sort((firstRecord, secondRecord) => {
    const [first, second] = [firstRecord, secondRecord].map(({ values }) =>
      getSortKey(sortField, values[sortField.id]),
    );
    if (first === undefined || second === undefined)
      return Number(first === undefined) - Number(second === undefined);
    const order = TEXT_TYPES.includes(sortField.type)
      ? collator.compare(String(first), String(second))
      : Number(first > second) - Number(first < second);
    return query.sortDir === 'asc' ? order : -order;
  });
}
