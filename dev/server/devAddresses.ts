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

export const LOOPBACK = "127.0.0.1";

/** Where a phone finds the API and Metro. */
export const devHost = networkHost ?? LOOPBACK;

export const devApiUrl = `http://${devHost}:${apiPort}`;
