import Check from "lucide-react-native/icons/check";
import { useEffect } from "react";
import { BackHandler, Platform, Pressable, View } from "react-native";

import { useOnline } from "../api/useOnline";
import { type Glyph, Icon } from "./Icon";
import { ROW_LAYOUT, RowContent } from "./Row";
import { SheetPanel } from "./SheetPanel";

type MenuAction = {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: Glyph;
  danger?: boolean;
  selected?: boolean;
  /** The action needs the server, so it is disabled offline. */
  saves?: boolean;
};

/** `false` stands for an action that this user does not get. */
export type Menu = { title: string; actions: (MenuAction | false)[] };

export function MenuSheet({
  title,
  actions,
  onClose,
}: Menu & { onClose: () => void }) {
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onClose]);

  return (
    <View className="absolute inset-0">
      <SheetPanel title={title} onClose={onClose}>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <MenuItem
              key={`${action.label} ${action.description}`}
              action={action}
              onClose={onClose}
            />
          ))}
      </SheetPanel>
    </View>
  );
}

type MenuItemProps = { action: MenuAction; onClose: () => void };

function MenuItem({ action, onClose }: MenuItemProps) {
  const isOnline = useOnline();
  const isUnavailable = action.saves && !isOnline;

  return (
    <Pressable
      role="button"
      aria-label={action.label}
      aria-selected={action.selected}
      accessibilityHint={action.description}
      disabled={isUnavailable}
      onPress={() => {
        onClose();
        action.onPress();
      }}
      className={`${ROW_LAYOUT} active:bg-sunken ${isUnavailable ? "opacity-40" : ""}`}
    >
      <RowContent
        title={action.label}
        subtitle={action.description}
        icon={action.icon}
        danger={action.danger}
      />
      {action.selected && <Icon icon={Check} tone="brand" />}
    </Pressable>
  );
}
