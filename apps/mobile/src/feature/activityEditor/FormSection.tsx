import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../../components/Text";

type FormSectionProps = { title: string; children: ReactNode };

export function FormSection({ title, children }: FormSectionProps) {
  return (
    <View className="gap-3 pt-5">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}
