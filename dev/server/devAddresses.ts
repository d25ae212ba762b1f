const apiPort = Number(process.env.PORT ?? 3000);

/** The other ports follow the API's, so one setting moves them all. */
export const devPorts = {
  api: apiPort,
  preview: apiPort + 1,
  mailbox: apiPort + 2,
  smtp: apiPort + 3,
  metro: apiPort + 4,
};

/** This computer's address on the network, set only to serve a phone there. */
export const networkHost = process.env.DEV_HOST || undefined;

export const devApiUrl = `http://${networkHost ?? "127.0.0.1"}:${apiPort}`;
