import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "../../components/Icon";

type PhotoTileProps = {
  number: number;
  onRemove: () => void;
  children: ReactNode;
};

export function PhotoTile({ number, onRemove, children }: PhotoTileProps) {
  const { t } = useTranslation("photo");

  return (
    <View className="w-1/2 p-1">
      <View className="h-32 overflow-hidden rounded-control border border-line bg-sunken">
        {children}
        <Pressable
          role="button"
          aria-label={t("remove", { number })}
          onPress={onRemove}
          className="absolute right-0 top-0 h-12 w-12 items-center justify-center active:opacity-70"
        >
          <View className="rounded-full bg-surface p-1.5">
            <Icon icon={X} size={18} />
          </View>
        </Pressable>
      </View>
    </View>
  );
}
