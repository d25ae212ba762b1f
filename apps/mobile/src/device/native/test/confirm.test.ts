import { Alert } from "react-native";

import { confirm } from "../confirm";

const question = { title: "Smazat zápis?", confirmLabel: "Smazat" };

it.each([
  ["Smazat", true],
  ["Zrušit", false],
])("takes %s as %s", async (label, answer) => {
  jest
    .spyOn(Alert, "alert")
    .mockImplementation((_title, _message, buttons) =>
      buttons.find(({ text }) => text === label).onPress(),
    );

  expect(await confirm(question)).toBe(answer);
});

it("takes Android's back button as no", async () => {
  jest
    .spyOn(Alert, "alert")
    .mockImplementation((_title, _message, _buttons, options) =>
      options.onDismiss(),
    );

  expect(await confirm(question)).toBe(false);
});
