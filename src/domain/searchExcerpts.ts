import type { Field } from '@/types/field';
import type { Locale } from '@/types/locale';
import type { RecordValues } from '@/types/record';

import { FIELD_TYPE_DEFINITIONS } from './fieldTypes';
import { formatValue } from './fieldValues';
import {
  type FilledField,
  findTitleField,
  formatSummaryText,
  getRecordTitle,
  listDetailFields,
  listFilledFields,
} from './recordSummary';
import { foldForSearch } from './text';

/** A match that starts within this many characters is visible in a result's title on the narrowest phone. */
const VISIBLE_TITLE_LENGTH = 48;
const LEADING_CONTEXT_LENGTH = 24;
const SNIPPET_LENGTH = 140;
const MAX_SNIPPET_COUNT = 2;
const SCAN_STEP_LENGTHS = [1024, 32, 1];
const ELLIPSIS = '…';
// One code point with its combining accents.
const CHARACTER_PATTERN = /[\s\S][\u0300-\u036f]*/gu;
const SPLIT_SURROGATE_PATTERN = /^[\udc00-\udfff]|[\ud800-\udbff]$/g;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

export interface SearchExcerpt {
  title: TextSegment[];
  /** The lines below the title: the matches that it does not display, or else the record's next values. */
  details: TextSegment[][];
}

/** Splits a short `text` at the occurrences of `words`, which are already folded. */
function splitAtMatches(text: string, words: readonly string[]): TextSegment[] {
  const characters = text.match(CHARACTER_PATTERN) ?? [];
  const foldedCharacters = characters.map(foldForSearch);
  const foldedText = foldedCharacters.join('');
  const matchMask = new Uint8Array(foldedText.length);
  for (const word of words) {
    for (let start = foldedText.indexOf(word); start >= 0; start = foldedText.indexOf(word, start + 1)) {
      matchMask.fill(1, start, start + word.length);
    }
  }

  const segments: TextSegment[] = [];
  let foldedOffset = 0;
  characters.forEach((character, index) => {
    const foldedEnd = foldedOffset + (foldedCharacters[index]?.length ?? 0);
    const isMatch = matchMask.subarray(foldedOffset, foldedEnd).includes(1);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
    foldedOffset = foldedEnd;
  });
  return segments;
}

/** Maps an offset in the folded text back to `text`. Folding changes lengths: ß becomes ss. */
function findSourceOffset(text: string, foldedOffset: number): number {
  let offset = 0;
  let remainingLength = foldedOffset;
  for (const stepLength of SCAN_STEP_LENGTHS) {
    while (offset < text.length) {
      const foldedLength = foldForSearch(text.slice(offset, offset + stepLength)).length;
      if (foldedLength > remainingLength) break;
      remainingLength -= foldedLength;
      offset += stepLength;
    }
  }
  return offset;
}

/** Returns the part of `text` around the first occurrence of `word`, starting at a word boundary if one is near. */
function extractSnippet(text: string, word: string): string {
  const matchOffset = findSourceOffset(text, Math.max(0, foldForSearch(text).indexOf(word)));
  const contextStart = Math.max(0, matchOffset - LEADING_CONTEXT_LENGTH);
  const start =
    contextStart === 0 ? 0 : contextStart + text.slice(contextStart, matchOffset).search(/\s/) + 1;
  const end = matchOffset + SNIPPET_LENGTH;
  const snippet = text.slice(start, end).replace(SPLIT_SURROGATE_PATTERN, '').replace(/\s+/g, ' ').trim();
  return `${start > 0 ? ELLIPSIS : ''}${snippet}${end < text.length ? ELLIPSIS : ''}`;
}

/** Returns the folded text that search compares; it is empty for a type that is not searched, such as a secret. */
function getFoldedSearchText({ field, value }: FilledField): string {
  return foldForSearch(FIELD_TYPE_DEFINITIONS[field.type].getSearchText?.(value) ?? '');
}

function buildSnippetSegments(text: string, word: string, words: readonly string[]): TextSegment[] {
  const snippet = extractSnippet(text, word);
  const segments = splitAtMatches(snippet, words);
  // A phone number can match by its digits alone, which the displayed text separates.
  return segments.some((segment) => segment.isMatch) ? segments : [{ text: snippet, isMatch: true }];
}

/** Returns a labelled line for each of the first fields that contain one of `hiddenWords`. */
function listSnippets(
  filledFields: readonly FilledField[],
  hiddenWords: readonly string[],
  words: readonly string[],
  locale: Locale,
): TextSegment[][] {
  const snippets: TextSegment[][] = [];
  let remainingWords = hiddenWords;
  for (const { field, value } of filledFields) {
    if (remainingWords.length === 0 || snippets.length === MAX_SNIPPET_COUNT) break;
    const searchText = getFoldedSearchText({ field, value });
    const matchedWord = remainingWords.find((word) => searchText.includes(word));
    if (matchedWord === undefined) continue;
    const segments = buildSnippetSegments(formatValue(field, value, locale), matchedWord, words);
    snippets.push([{ text: `${field.label}: `, isMatch: false }, ...segments]);
    remainingWords = remainingWords.filter((word) => !searchText.includes(word));
  }
  return snippets;
}

/** Describes where `words`, which are already folded, occur in a matching record. */
export function buildSearchExcerpt(
  fields: readonly Field[],
  values: RecordValues,
  words: readonly string[],
  locale: Locale,
): SearchExcerpt {
  const titleText = getRecordTitle(fields, values, locale);
  const titleField = findTitleField(fields, values)?.field;
  const titleWords = titleField && FIELD_TYPE_DEFINITIONS[titleField.type].getSearchText ? words : [];
  const title = splitAtMatches(titleText, titleWords);

  const visibleTitle = foldForSearch(titleText.slice(0, VISIBLE_TITLE_LENGTH));
  const hiddenWords = words.filter((word) => !titleWords.includes(word) || !visibleTitle.includes(word));
  if (hiddenWords.length > 0) {
    return { title, details: listSnippets(listFilledFields(fields, values), hiddenWords, words, locale) };
  }

  const subtitle = listDetailFields(fields, values)
    .map((filledField) => formatSummaryText(filledField, locale))
    .join(' · ');
  return { title, details: subtitle === '' ? [] : [[{ text: subtitle, isMatch: false }]] };
}

export function joinSegments(segments: readonly TextSegment[]): string {
  return segments.map(({ text }) => text).join('');
}
