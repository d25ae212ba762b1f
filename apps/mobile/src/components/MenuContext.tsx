import { useFocusEffect } from "@react-navigation/native";
import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useState,
} from "react";
import { Keyboard, View } from "react-native";

import { type Menu, MenuSheet } from "./MenuSheet";

const MenuContext = createContext<((menu: Menu | null) => void) | null>(null);

/**
 * Draws menus over the app, not in a Modal: iOS drops an alert, picker or share sheet
 * that opens while a Modal is closing, and most menu actions open one.
 */
export function MenuProvider({ children }: { children: ReactNode }) {
  const [menu, setMenu] = useState<Menu | null>(null);

  return (
    <MenuContext value={setMenu}>
      <View collapsable={false} aria-hidden={menu !== null} className="flex-1">
        {children}
      </View>
      {menu && <MenuSheet {...menu} onClose={() => setMenu(null)} />}
    </MenuContext>
  );
}

export function useMenu() {
  const setMenu = use(MenuContext);
  if (!setMenu) throw new Error("MenuProvider is missing");

  // A tapped push or an ended sign-in can take the screen from under its menu.
  const closeOnLeaving = useCallback(() => () => setMenu(null), [setMenu]);
  useFocusEffect(closeOnLeaving);

  return (menu: Menu) => {
    Keyboard.dismiss();
    setMenu(menu);
  };
}
