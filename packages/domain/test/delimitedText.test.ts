import { expect, it } from "vitest";

import { toDelimitedText } from "../delimitedText";

it("begins with a byte-order mark and ends each record with CRLF", () => {
  expect(
    toDelimitedText(
      [
        ["a", "ř"],
        ["b", "c"],
      ],
      ",",
    ),
  ).toBe("\ufeffa,ř\r\nb,c\r\n");
});

it("separates a TSV's cells with tabs", () => {
  expect(toDelimitedText([["a", 4.5]], "\t")).toBe("\ufeffa\t4.5\r\n");
});

it("leaves an empty value empty, and writes zero", () => {
  expect(toDelimitedText([[null, 0]], ",")).toBe("\ufeff,0\r\n");
});

it("keeps a two-line note in one record", () => {
  expect(toDelimitedText([["první\ndruhý"]], ",")).toBe(
    '\ufeff"první\ndruhý"\r\n',
  );
});

it("doubles the quotes inside a text", () => {
  expect(toDelimitedText([['U "Vrby", Braník']], ",")).toBe(
    '\ufeff"U ""Vrby"", Braník"\r\n',
  );
});

it.each(["=1+1", "+420", "-led", "@SUM(A1)", " =1+1"])(
  "keeps the text %j from becoming a formula",
  (text) => {
    expect(toDelimitedText([[text]], ",")).toBe(`\ufeff'${text}\r\n`);
  },
);

it("leaves a negative number as it is", () => {
  expect(toDelimitedText([[-5.5]], ",")).toBe("\ufeff-5.5\r\n");
});
