import Info from "lucide-react-native/icons/info";
import { View } from "react-native";

import { Button, type ButtonProps } from "./Button";
import { type Glyph, Icon } from "./Icon";
import { type SoftTone, softTones } from "./softTones";
import { Text } from "./Text";

type NoteProps = {
  text: string;
  title?: string;
  icon?: Glyph;
  /** Makes it a tinted callout. Without one it is small print. */
  tone?: SoftTone;
  /** A link under the text. */
  action?: ButtonProps;
};

export function Note({ text, title, icon = Info, tone, action }: NoteProps) {
  const { fill, ink } = softTones[tone ?? "muted"];

  return (
    <View
      className={`flex-row gap-3 ${tone ? `rounded-control p-3 ${fill}` : ""}`}
    >
      <Icon icon={icon} tone={ink} />
      <View className="flex-1 items-start gap-0.5">
        {title ? (
          <Text variant="label" tone={ink}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" tone={ink}>
          {text}
        </Text>
        {action && (
          <Button variant="link" className="-mb-3 -mt-1" {...action} />
        )}
      </View>
    </View>
  );
}
