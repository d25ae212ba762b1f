import { expect, it } from "vitest";

import { namespaces } from "../namespaces";

function listTexts(tree, path = []) {
  if (typeof tree === "string") return [{ key: path.join("."), text: tree }];
  return Object.entries(tree).flatMap(([name, branch]) =>
    listTexts(branch, [...path, name]),
  );
}

const texts = listTexts(namespaces);

it("gives every count its three plural forms", () => {
  const keys = texts.map(({ key }) => key);
  const counts = keys.flatMap((key) => key.match(/^(.+)_\w+$/)?.[1] ?? []);
  const forms = counts.flatMap((count) =>
    ["one", "few", "other"].map((form) => `${count}_${form}`),
  );

  expect(forms.filter((form) => !keys.includes(form))).toEqual([]);
});

it("lets no line of a sentence end in a one-letter word", () => {
  const sentences = texts.filter(({ text }) => /[.!?]$/.test(text));

  expect(
    sentences.filter(({ text }) => /(^|\s)[aikosuvz] /i.test(text)),
  ).toEqual([]);
});
