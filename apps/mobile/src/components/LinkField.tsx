import type { ReactNode } from "react";
import { View } from "react-native";

import { Field } from "./form/Field";
import { Text } from "./Text";

type LinkFieldProps = {
  label: string;
  hint: string;
  url: string;
  trailing?: ReactNode;
};

/** An address to pass on. Nobody reads or retypes it, so one line is enough. */
export function LinkField({ label, hint, url, trailing }: LinkFieldProps) {
  return (
    <Field label={label} hint={hint}>
      <View className="min-h-12 flex-row items-center rounded-control bg-sunken">
        <Text variant="caption" numberOfLines={1} className="flex-1 px-3">
          {url}
        </Text>
        {trailing}
      </View>
    </Field>
  );
}
