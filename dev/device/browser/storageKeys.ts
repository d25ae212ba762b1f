/** Where the preview keeps its state in localStorage. Journeys write there too. */
export const TOKEN_KEY = "lednacek.token";
export const WHEREABOUTS_KEY = "lednacek.whereabouts";
export const INVITATION_KEY = "lednacek.invitation";
