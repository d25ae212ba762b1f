import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useLayoutEffect } from "react";
import { View } from "react-native";

/** Shows its children at the right of the screen's header, for as long as it is rendered. */
export function HeaderButtons({ children }: { children: ReactNode }) {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => <View className="flex-row">{children}</View>,
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, children]);

  return null;
}
