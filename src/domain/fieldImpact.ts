import type { Field } from '@/types/field';
import type { FieldValue } from '@/types/record';

import type { FieldConversion } from './fieldChanges';
import { isImageField, isSecretField } from './fieldTypes';
import type { TextFormat } from './fieldTypes/definition';
import { toPlainText } from './fieldValues';
import { truncateText } from './text';
import { parseBoolean } from './values/booleanText';

type ValueOutcome = 'kept' | 'changed' | 'cleared';

interface ValueExample {
  before: string;
  /** Null for a cleared value. */
  after: string | null;
}

/** What a conversion does to the values of one field. */
export interface FieldImpact extends Pick<FieldConversion, 'source' | 'target'> {
  counts: Record<ValueOutcome, number>;
  examples: Record<Exclude<ValueOutcome, 'kept'>, ValueExample[]>;
}

export interface FieldChangePreview {
  /** Counts the records that are not deleted. */
  impacts: FieldImpact[];
  /** The number of soft-deleted records in which a value is changed or cleared. */
  deletedRecordCount: number;
}

interface ValueChange extends ValueExample {
  outcome: ValueOutcome;
}

const MAX_EXAMPLE_COUNT = 2;
const MAX_EXAMPLE_LENGTH = 60;

export function createFieldImpact({ source, target }: FieldConversion): FieldImpact {
  return {
    source,
    target,
    counts: { kept: 0, changed: 0, cleared: 0 },
    examples: { changed: [], cleared: [] },
  };
}

function toComparedText(field: Field, value: FieldValue | undefined, format: TextFormat): string {
  return toPlainText(field, field.type === 'checkbox' ? value === true : value, format);
}

/** Compares a value's text before and after a conversion. Returns null when it is empty in both. */
export function getValueChange(
  { source, target, convert }: FieldConversion,
  value: FieldValue | undefined,
  format: TextFormat,
): ValueChange | null {
  const newValue = convert(value);
  if (value === undefined && newValue === undefined) return null;
  const before = toComparedText(source, value, format);
  // An unchecked checkbox is stored as an absent value, but it still carries the meaning of 0 or "no".
  const becomesUnchecked = target?.type === 'checkbox' && parseBoolean(before) === false;
  if (!target || (newValue === undefined && !becomesUnchecked)) {
    return { outcome: 'cleared', before, after: null };
  }
  const after = toComparedText(target, newValue, format);
  return { outcome: after === before ? 'kept' : 'changed', before, after };
}

function allowsExamples({ source, target }: FieldImpact): boolean {
  return !isImageField(source) && !isSecretField(source) && !(target && isSecretField(target));
}

/** Counts `change` in `impact`, and keeps the first distinct ones as examples. */
export function addValueChange(impact: FieldImpact, { outcome, before, after }: ValueChange): void {
  impact.counts[outcome] += 1;
  if (outcome === 'kept' || !allowsExamples(impact)) return;
  const examples = impact.examples[outcome];
  if (examples.length === MAX_EXAMPLE_COUNT) return;
  const example = {
    before: truncateText(before, MAX_EXAMPLE_LENGTH),
    after: after && truncateText(after, MAX_EXAMPLE_LENGTH),
  };
  if (examples.every((other) => other.before !== example.before)) examples.push(example);
}

/** A type change is always confirmed; any other change only when it alters a value. */
export function isNotableImpact({ source, target, counts }: FieldImpact): boolean {
  return (target !== null && target.type !== source.type) || counts.changed + counts.cleared > 0;
}

export function needsConfirmation({ impacts, deletedRecordCount }: FieldChangePreview): boolean {
  return deletedRecordCount > 0 || impacts.some(isNotableImpact);
}
