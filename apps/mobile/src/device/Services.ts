/** The optional services of one platform's build, as app.config.ts found them. */
export type Services = {
  hasMapsKey: boolean;
  hasFirebase: boolean;
  googleClientId?: string;
};
