const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r']/;
/** Text that a spreadsheet would convert to a number, a date, a time or a boolean. */
const VALUE_PATTERN = /^(?=.*\d)[\d\s.,:/%()e+\-\p{Sc}]+$|^(true|false)$/iu;
/** A date or time with one English word, such as "3 May", "May2011" or "5 pm". */
const WORDED_DATE_PATTERN =
  /^(?=.*\d)[\d\s.,:/-]*((jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}|[ap]m)[\d\s.,/-]*$/i;

function needsEscape(text: string): boolean {
  return FORMULA_PATTERN.test(text) || VALUE_PATTERN.test(text) || WORDED_DATE_PATTERN.test(text);
}

/** A leading apostrophe makes a spreadsheet keep the cell as text. */
export function escapeTextCell(text: string): string {
  return needsEscape(text) ? `'${text}` : text;
}

export function unescapeTextCell(cell: string): string {
  return cell.startsWith("'") && needsEscape(cell.slice(1)) ? cell.slice(1) : cell;
}
