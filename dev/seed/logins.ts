export const SEED_PASSWORD = "lednacek";

export const LOGINS = {
  member: {
    email: "jana@example.com",
    about: "a member with a diary; a session is open now",
  },
  owner: { email: "vera@example.com", about: "the club's owner" },
  child: {
    email: "matej@example.com",
    about: "a child waiting for a guardian",
  },
  newcomer: {
    email: "karel@example.com",
    about: "a new account with nothing in it",
  },
};
