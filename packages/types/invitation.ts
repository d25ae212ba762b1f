export type Invitation = {
  /** What joining an activity outside Discover asks for. */
  code: string;
  /** The page to share, which opens the app. */
  url: string;
};
