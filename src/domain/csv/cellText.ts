export const BYTE_ORDER_MARK = '\ufeff';

const FORMULA_PATTERN = /^'*[=+\-@]/;
// Exporters write ="0123" so that a spreadsheet keeps the leading zero.
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate. `unescapeFormula` reverses it. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

export function isTextFormula(cell: string): boolean {
  return cell.includes('="') && TEXT_FORMULA_PATTERN.test(cell.trim());
}

/** Returns the text that a cell stands for. Secrets are not read through it, since it trims. */
export function getCellText(cell: string): string {
  const text = cell.trim();
  return text.startsWith('="') ? text.replace(TEXT_FORMULA_PATTERN, '$1').trim() : unescapeFormula(text);
}
