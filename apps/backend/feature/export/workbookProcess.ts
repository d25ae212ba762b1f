// Reads a JSON array of rows from standard input and prints an XLS workbook.
import { text } from "node:stream/consumers";

import type { Cell } from "@lednacek/domain/delimitedText";
import { utils, write } from "xlsx";

const MAX_COLUMN_WIDTH = 60;

function widthOfColumn(rows: Cell[][], column: number): number {
  const lengths = rows.map((row) => String(row[column] ?? "").length);
  return Math.min(Math.max(...lengths) + 2, MAX_COLUMN_WIDTH);
}

const [sheetName] = process.argv.slice(2);
const rows: Cell[][] = JSON.parse(await text(process.stdin));

const sheet = utils.aoa_to_sheet(rows);
sheet["!cols"] = rows[0]?.map((_, column) => ({
  wch: widthOfColumn(rows, column),
}));
const workbook = utils.book_new();
utils.book_append_sheet(workbook, sheet, sheetName);

// Without `bookSST`, every text is cut at 255 characters.
process.stdout.write(
  write(workbook, { type: "buffer", bookType: "biff8", bookSST: true }),
);
