import { SMTPServer } from "smtp-server";

import { listenForTest } from "../infra/test/localServer";

/** An SMTP server for one test. While it holds senders up, their jobs stay in hand. */
export async function startMailServer() {
  const recipients: string[] = [];
  const heldUp: (() => void)[] = [];
  let isHolding = false;

  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    onMailFrom(_address, _session, proceed) {
      if (isHolding) heldUp.push(proceed);
      else proceed();
    },
    onData(stream, { envelope }, accept) {
      recipients.push(...envelope.rcptTo.map(({ address }) => address));
      stream.on("end", accept).resume();
    },
  });
  // A sender that is killed drops its connection.
  smtp.on("error", () => undefined);

  return {
    url: `smtp://${await listenForTest(smtp.server)}`,
    recipients,
    heldUp,
    hold() {
      isHolding = true;
    },
    letThrough() {
      isHolding = false;
      for (const proceed of heldUp.splice(0)) proceed();
    },
  };
}
