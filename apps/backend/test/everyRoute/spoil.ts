export const IMPOSSIBLE_DATES = [
  "2027-02-29",
  "2027-13-01",
  "0000-00-00",
  "31. 4. 2027",
  "2027-02-30T08:00",
  "2027-01-08T25:61",
  "+275760-09-14T00:00:00Z",
];

export const ODD_VALUES = [
  ...[undefined, null, true, [], [null], {}, { length: 1e9 }],
  ...[0, -1, 0.5, 2 ** 31, 1e308, 5e-324, "NaN", "1e999"],
  ...[
    "",
    " ",
    "\0",
    "a\0b",
    "\ud800",
    "%",
    "\\",
    "'",
    "__proto__",
    "ř".repeat(3000),
  ],
  ...["00000000-0000-0000-0000-000000000000", "24:00"],
  ...[
    "0000-01-01T00:00",
    "9999-12-31T23:59:59-23:59",
    "1900-01-01",
    "2099-12-31",
  ],
  ...IMPOSSIBLE_DATES,
];

function placesIn(value, path) {
  if (typeof value !== "object") return [];
  return Object.entries(value).flatMap(([key, inner]) => [
    { path: [...path, key], value: inner },
    ...placesIn(inner, [...path, key]),
  ]);
}

/** Each value of a call's path, query and body, the nested ones too. */
export function fieldsOf({ input }) {
  return Object.entries(input).flatMap(([part, fields]) =>
    placesIn(fields, [part]),
  );
}

function replaceAt(whole, [key, ...deeper], value) {
  if (key === undefined) return value;
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  copy[key] = replaceAt(whole[key], deeper, value);
  return copy;
}

/** The same call with one value replaced, as at `["json", "rules", "0", "weekday"]`. */
export function spoil(call, path, value) {
  return { ...call, input: replaceAt(call.input, path, value) };
}
