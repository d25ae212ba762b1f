import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

type SectionTitleProps = { title: string; action?: ReactNode };

export function SectionTitle({ title, action }: SectionTitleProps) {
  return (
    <View
      className={`flex-row flex-wrap items-center justify-between gap-x-3 ${action ? "-mb-2" : "pt-2"}`}
    >
      <Text role="heading" variant="strong">
        {title}
      </Text>
      {action}
    </View>
  );
}
