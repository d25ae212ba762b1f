type GoogleVerification =
  | { outcome: "verified"; subject: string; email: string; name?: string }
  | { outcome: "refused" }
  | { outcome: "unavailable" };

export type GoogleVerifier = {
  /** "unavailable" says nothing of the token: Google's keys could not be fetched. */
  verify(idToken: string): Promise<GoogleVerification>;
};
