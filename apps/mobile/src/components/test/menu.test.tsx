import { i18n } from "@lednacek/i18n";
import { NavigationContainer } from "@react-navigation/native";
import { onlineManager } from "@tanstack/react-query";
import { renderAsync, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";

import { press } from "../../test/gestures";
import { Button } from "../Button";
import { MenuProvider, useMenu } from "../MenuContext";

function MenuButton({ actions }) {
  const showMenu = useMenu();
  return (
    <Button
      label="Nabídka"
      onPress={() => showMenu({ title: "Zápis", actions })}
    />
  );
}

function Providers({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <MenuProvider>
        <NavigationContainer>{children}</NavigationContainer>
      </MenuProvider>
    </I18nextProvider>
  );
}

async function openMenu(actions) {
  await renderAsync(<MenuButton actions={actions} />, { wrapper: Providers });
  await press("Nabídka");
}

beforeEach(() => onlineManager.setOnline(true));

it("closes and runs the chosen action", async () => {
  const onPress = jest.fn();
  await openMenu([{ label: "Smazat", onPress }]);

  await press("Smazat");

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Zápis")).toBeNull();
});

it("closes when the screen that opened it is gone", async () => {
  await openMenu([{ label: "Smazat", onPress: jest.fn() }]);

  await screen.rerenderAsync(null);

  expect(screen.queryByText("Zápis")).not.toBeOnTheScreen();
});

it("hides the screen behind it from a screen reader", async () => {
  await openMenu([{ label: "Smazat", onPress: jest.fn() }]);

  expect(screen.queryByRole("button", { name: "Nabídka" })).toBeNull();
});

it("disables an action that saves while offline", async () => {
  onlineManager.setOnline(false);

  await openMenu([{ label: "Smazat", saves: true, onPress: jest.fn() }]);

  expect(screen.getByRole("button", { name: "Smazat" })).toBeDisabled();
});
