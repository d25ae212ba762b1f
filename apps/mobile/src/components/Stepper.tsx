import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import type { ButtonProps } from "./Button";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

type Step = Pick<ButtonProps, "label" | "onPress" | "disabled">;

type StepperProps = { title: string; previous: Step; next: Step };

/** A period's name between the arrows that lead to its neighbours. */
export function Stepper({ title, previous, next }: StepperProps) {
  return (
    <View className="-mx-2 -my-1 flex-row items-center">
      <IconButton icon={ChevronLeft} {...previous} />
      <Text
        role="heading"
        aria-live="polite"
        variant="heading"
        className="flex-1 text-center"
      >
        {title}
      </Text>
      <IconButton icon={ChevronRight} {...next} />
    </View>
  );
}
