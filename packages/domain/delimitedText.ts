export type Cell = string | number | boolean | null;

// Without it Excel reads Czech letters in the system's old code page.
const BYTE_ORDER_MARK = "\ufeff";
const FORMULA_START = /^(\s*[=+\-@]|[\t\r\n])/;
// Czech spreadsheets split at a semicolon, whichever delimiter the file uses.
const NEEDS_QUOTES = /[",;\t\r\n]/;

function writeCell(cell: Cell): string {
  if (typeof cell !== "string") return String(cell ?? "");
  const text = FORMULA_START.test(cell) ? `'${cell}` : cell;
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** Records quoted as RFC 4180 says, in which no text can become a formula. */
export function toDelimitedLines(
  rows: Cell[][],
  delimiter: "," | "\t",
): string {
  return rows
    .map((row) => `${row.map(writeCell).join(delimiter)}\r\n`)
    .join("");
}

/** A whole CSV or TSV file, or the beginning of one. */
export function toDelimitedText(rows: Cell[][], delimiter: "," | "\t"): string {
  return BYTE_ORDER_MARK + toDelimitedLines(rows, delimiter);
}
