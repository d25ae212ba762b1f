import { LOGINS, SEED_PASSWORD } from "../seed/logins";
import { devApiUrl, devHost, devPorts, LOOPBACK } from "./devAddresses";

const logins = Object.values(LOGINS).map(
  ({ email, about }) => `  ${email.padEnd(20)}${about}`,
);

export const welcome = `
Ledňáček is running. Ctrl-C stops everything.

  Browser preview     http://${LOOPBACK}:${devPorts.preview}  (its first load compiles the app)
  Mailbox             http://${LOOPBACK}:${devPorts.mailbox}
  API                 ${devApiUrl}
  Metro, for a phone  http://${devHost}:${devPorts.metro}

Test logins, all with the password "${SEED_PASSWORD}":

${logins.join("\n")}
`;
