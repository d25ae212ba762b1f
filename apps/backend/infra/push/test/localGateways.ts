import { generateKeyPairSync } from "node:crypto";
import { createSecureServer } from "node:http2";

import forge from "node-forge";
import { pino } from "pino";
import { onTestFinished } from "vitest";

import {
  answerRequests,
  json,
  listenForTest,
  startLocalServer,
} from "../../test/localServer";
import { makeGatewayPushSender } from "../gatewaysAdapter";

export const MESSAGE = {
  title: "Otužilci Podolí",
  body: "Zítra už v 7:30",
  data: { screen: "Notices", activityId: "a1" },
};
export const IPHONE = { token: "a1b2c3", platform: "ios" };
export const ANDROID = { token: "fcm:token-1", platform: "android" };
export const ACCEPTED = { status: 200 };

const AS_PEM = {
  publicKeyEncoding: { type: "spki", format: "pem" },
  privateKeyEncoding: { type: "pkcs8", format: "pem" },
};
const RSA = { modulusLength: 2048, ...AS_PEM };
export const appleKeys = generateKeyPairSync("ec", {
  namedCurve: "P-256",
  ...AS_PEM,
});
export const googleKeys = generateKeyPairSync("rsa", RSA);

function loopbackCertificate() {
  const { publicKey, privateKey } = generateKeyPairSync("rsa", RSA);
  const name = [{ name: "commonName", value: "Local gateway" }];
  const certificate = forge.pki.createCertificate();
  certificate.serialNumber = "01";
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
  certificate.validity.notBefore = new Date("2000-01-01");
  certificate.validity.notAfter = new Date("2999-01-01");
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([
    { name: "subjectAltName", altNames: [{ type: 7, ip: "127.0.0.1" }] },
  ]);
  certificate.sign(
    forge.pki.privateKeyFromPem(privateKey),
    forge.md.sha256.create(),
  );
  return { key: privateKey, cert: forge.pki.certificateToPem(certificate) };
}

const tls = loopbackCertificate();

export async function startApns(answer = () => ACCEPTED) {
  const server = createSecureServer(tls);
  const requests = answerRequests(server, answer);
  const options = {
    url: `https://${await listenForTest(server)}`,
    ca: [tls.cert],
    privateKey: appleKeys.privateKey,
    keyId: "KEY123",
    teamId: "TEAM123",
    bundleId: "cz.example.app",
  };
  return { options, requests };
}

function grantNumberedTokens() {
  let granted = 0;
  return () => json({ access_token: `access-${++granted}`, expires_in: 3599 });
}

export async function startFcm(
  answer = () => ACCEPTED,
  grant = grantNumberedTokens(),
) {
  const gateway = await startLocalServer(answer);
  const oauth = await startLocalServer(grant);
  const options = {
    url: gateway.url,
    tokenUrl: `${oauth.url}/token`,
    projectId: "club",
    clientEmail: "push@club.example",
    privateKey: googleKeys.privateKey,
  };
  return { options, requests: gateway.requests, exchanges: oauth.requests };
}

export function makeSender(gateways) {
  const log = [];
  const logger = pino({}, { write: (line) => log.push(JSON.parse(line)) });
  const sender = makeGatewayPushSender({ ...gateways, logger });
  onTestFinished(() => sender.close());
  return { sender, log };
}
