import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";

import { submissionOf } from "../../components/form/submissionOf";
import type { Submission } from "../../components/form/useSubmit";
import { useDevice } from "../../device/DeviceContext";
import { useGoogleSignIn } from "./authQueries";

/** Undefined where this phone offers no Google sign-in. */
export function useGoogleButton(): Submission | undefined {
  const { google } = useDevice();
  const navigation = useNavigation();
  const signIn = useGoogleSignIn();

  const attempt = useMutation({
    async mutationFn() {
      const idToken = await google?.getIdToken();
      if (!idToken) return;
      const { data } = await signIn.mutateAsync({ idToken });
      if (!("needsProfile" in data)) return;
      navigation.navigate("GoogleRegister", {
        idToken,
        displayName: data.displayName,
      });
    },
  });
  return google ? submissionOf(attempt, attempt.mutate) : undefined;
}
