import { LOGINS, SEED_PASSWORD } from "../seed/logins";
import { devApiUrl, devPorts, networkHost } from "./devAddresses";

const logins = Object.values(LOGINS).map(
  ({ email, about }) => `  ${email.padEnd(20)}${about}`,
);

export const welcome = `
Ledňáček is running. Ctrl-C stops everything.

  Browser preview     http://127.0.0.1:${devPorts.preview}
  Mailbox             http://127.0.0.1:${devPorts.mailbox}
  API                 ${devApiUrl}
  Metro, for a phone  http://${networkHost ?? "127.0.0.1"}:${devPorts.metro}

Test logins, all with the password "${SEED_PASSWORD}":

${logins.join("\n")}
`;
