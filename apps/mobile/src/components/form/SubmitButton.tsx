import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import { Button, type ButtonProps } from "../Button";
import { Note } from "../Note";
import type { Submission } from "./useSubmit";

type SubmitButtonProps = Pick<
  ButtonProps,
  "label" | "variant" | "icon" | "disabled"
> & {
  submission: Submission;
};

export function SubmitButton({ submission, ...button }: SubmitButtonProps) {
  const { submit, isSubmitting, failure } = submission;

  useEffect(() => {
    if (failure) AccessibilityInfo.announceForAccessibility(failure);
  }, [failure]);

  return (
    <View className="gap-2">
      {failure ? (
        <Note tone="danger" icon={CircleAlert} text={failure} />
      ) : null}
      <Button saves loading={isSubmitting} onPress={submit} {...button} />
    </View>
  );
}
