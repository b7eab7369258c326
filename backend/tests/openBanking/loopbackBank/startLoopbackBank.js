import { createPublicKey, generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { appendFileSync } from "node:fs";
import { createServer } from "node:https";
import path from "node:path";
import express, { json, urlencoded } from "express";
import { CLIENT_ID, createAuthorizationServer } from "./authorizationServer.js";
import { createBankState } from "./bankState.js";
import { createBerlinGroupApi } from "./berlinGroupApi.js";
import { createUkApi } from "./ukApi.js";

export const SERVER_IP_ADDRESS = "192.0.2.10";
const OPERATOR_KEY_ID = "operator-key";
const TLS_FILES = {
  certificateFile: "transport.crt",
  keyFile: "transport.key",
  caFile: "authority.crt",
};

/** The consent pages serve browsers, so each API route checks the client certificate itself. */
export async function startHttpsServer(certificates, handleRequest) {
  const options = {
    cert: certificates.server.certificatePem,
    key: certificates.server.keyPem,
    ca: certificates.authority.certificatePem,
    requestCert: true,
    rejectUnauthorized: false,
  };
  const server = createServer(options, handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `https://127.0.0.1:${server.address().port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

/** Records each exchange, also in BANK_TRAFFIC_DIRECTORY when that is set, and runs interceptors. */
function createRecorder(bank, protocol) {
  return (request, response, next) => {
    const { method, query, headers, body } = request;
    const interceptor = bank.interceptors.find(({ pathPattern }) => pathPattern.test(request.path));
    const exchange = {
      protocol,
      method,
      path: request.path,
      query,
      headers,
      body,
      isScripted: Boolean(interceptor),
    };
    bank.exchanges.push(exchange);

    const sendJson = response.json.bind(response);
    response.json = (responseBody) => {
      exchange.responseBody = responseBody;
      return sendJson(responseBody);
    };
    response.on("finish", () => {
      Object.assign(exchange, {
        status: response.statusCode,
        responseHeaders: response.getHeaders(),
      });
      const directory = process.env.BANK_TRAFFIC_DIRECTORY;
      if (directory)
        appendFileSync(
          path.join(directory, `${process.pid}.jsonl`),
          `${JSON.stringify(exchange)}\n`,
        );
    });

    if (!interceptor) return next();
    return interceptor.handler(request, response, () => {
      exchange.isScripted = false;
      next();
    });
  };
}

/** Serves one institution for each variant of each standard, and lists them in `institutions`. */
export async function startLoopbackBank({ certificates, clock }) {
  const app = express();
  app.use(
    urlencoded(),
    json({ verify: (request, _response, rawBody) => Object.assign(request, { rawBody }) }),
  );
  const bank = Object.assign(createBankState(clock), await startHttpsServer(certificates, app), {
    operatorKeyId: OPERATOR_KEY_ID,
    operatorPublicKey: createPublicKey(certificates.signing.keyPem),
    signingKeys: generateKeyPairSync("rsa", { modulusLength: 2048 }),
  });

  function addAuthorizationServer(id, options) {
    const issuer = `${bank.url}/${id}/oauth`;
    app.use(
      `/${id}/oauth`,
      createRecorder(bank, "oauth"),
      createAuthorizationServer(bank, { ...options, issuer }),
    );
    return { clientId: CLIENT_ID, discoveryUrl: `${issuer}/.well-known/openid-configuration` };
  }

  function addApi(router, { id, protocol, ...settings }) {
    app.use(`/${id}`, createRecorder(bank, protocol), router);
    return {
      id,
      protocol,
      name: `Bank ${id}`,
      apiUrl: `${bank.url}/${id}`,
      tls: TLS_FILES,
      ...settings,
    };
  }

  function addBerlinGroupBank(flow, settings) {
    const id = `berlin-${flow}`;
    return addApi(createBerlinGroupApi(bank, { flow, baseUrl: `${bank.url}/${id}` }), {
      id,
      protocol: "berlin_group",
      countryCode: "DE",
      serverIpAddress: SERVER_IP_ADDRESS,
      ...settings,
    });
  }

  function addUkBank(id, authMethod) {
    return addApi(createUkApi(bank), {
      id,
      protocol: "uk_open_banking",
      countryCode: "GB",
      oauth: { ...addAuthorizationServer(id, { isFapi: true, authMethod }), authMethod },
      signing: { keyFile: "signing.key", keyId: OPERATOR_KEY_ID },
    });
  }

  bank.institutions = [
    addBerlinGroupBank("redirect"),
    addBerlinGroupBank("confirmation", {
      signing: { certificateFile: "signing.crt", keyFile: "signing.key" },
    }),
    addBerlinGroupBank("oauth", {
      oauth: addAuthorizationServer("berlin-oauth"),
      consentModel: "global",
    }),
    addUkBank("uk-jwt", "private_key_jwt"),
    addUkBank("uk-tls", "tls_client_auth"),
  ];
  return bank;
}
