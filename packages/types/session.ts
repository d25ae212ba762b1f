/** A scheduled meeting. Its times are Prague times with their offset. */
export type Session = {
  id: string;
  startsAt: string;
  endsAt: string;
  /** Check-in is possible from `opensAt` to `closesAt`, both inclusive. */
  opensAt: string;
  closesAt: string;
  placeName: string;
  oneOff: boolean;
  /** Null unless the session is cancelled. */
  cancelReason: string | null;
};

/** A session as one user sees it. */
export type OwnSession = Session & { attended: boolean };
