import { useIsFocused } from "@react-navigation/native";
import { Modal, type ModalProps } from "react-native";

/** Lies over its own screen only, so it gives way to one that a tapped push opens. */
export function ScreenModal(props: ModalProps) {
  const isFocused = useIsFocused();

  return (
    <Modal
      visible={isFocused}
      statusBarTranslucent
      navigationBarTranslucent
      {...props}
    />
  );
}
