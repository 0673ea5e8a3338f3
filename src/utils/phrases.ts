/** Formats a count with English grouping, as in "12,345". */
export function formatInteger(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatEntryCount(count: number): string {
  return formatCount(count, 'entry', 'entries');
}

export function formatLibraryCount(count: number): string {
  return formatCount(count, 'library', 'libraries');
}

/** Joins names as "A, B and C"; past `maxCount` names, as "A, B and 3 more". */
export function formatList(names: readonly string[], maxCount = 8): string {
  const parts =
    names.length > maxCount ? [...names.slice(0, maxCount), `${names.length - maxCount} more`] : [...names];
  const lastPart = parts.pop() ?? '';
  return parts.length === 0 ? lastPart : `${parts.join(', ')} and ${lastPart}`;
}

export function formatFileSize(byteCount: number): string {
  if (byteCount >= 1e9) return `${(byteCount / 1e9).toFixed(1)} GB`;
  if (byteCount >= 1e6) return `${Math.round(byteCount / 1e6)} MB`;
  return `${Math.ceil(byteCount / 1e3)} kB`;
}
