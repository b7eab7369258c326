import { createPrivateKey, X509Certificate } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { countryCodeSchema } from "@bideworth/domain/countries";
import { z } from "zod";
import { SetupError } from "../../config/SetupError.js";

const MIN_RSA_BITS = 2048;

const httpsUrlSchema = z.url({ protocol: /^https$/, error: "Expected an https:// URL" });

const oauthSchema = z.strictObject({
  discoveryUrl: httpsUrlSchema.includes("/.well-known/"),
  clientId: z.string().min(1),
});

/** Returns a schema that replaces a path, relative to `directory`, with parsePem(file's text). */
function createPemFileSchema(directory, expectedContent, parsePem) {
  return z.string().transform(async (relativePath, context) => {
    const filePath = path.resolve(directory, relativePath);
    try {
      return parsePem(await readFile(filePath, "utf8"));
    } catch (error) {
      const problem = error.syscall
        ? `cannot be read (${error.code})`
        : `is not ${expectedContent}`;
      context.addIssue(`${filePath} ${problem}`);
      return z.NEVER;
    }
  });
}

function assertKeyPair({ certificateFile, keyFile }, context) {
  if (!certificateFile.certificate.checkPrivateKey(keyFile.privateKey))
    context.addIssue("keyFile does not match certificateFile");
}

function isSigningKey({ privateKey }) {
  const { asymmetricKeyType, asymmetricKeyDetails } = privateKey;
  return asymmetricKeyType === "rsa" && asymmetricKeyDetails.modulusLength >= MIN_RSA_BITS;
}

function createInstitutionSchema(directory) {
  const certificateFile = createPemFileSchema(directory, "a PEM certificate", (pem) => ({
    certificatePem: pem,
    certificate: new X509Certificate(pem),
  }));
  const keyFile = createPemFileSchema(directory, "an unencrypted PEM private key", (pem) => ({
    keyPem: pem,
    privateKey: createPrivateKey(pem),
  }));
  const signingKeyFile = keyFile.refine(
    isSigningKey,
    `Expected an RSA key of at least ${MIN_RSA_BITS} bits`,
  );

  const commonSchema = z.strictObject({
    id: z.string().regex(/^[\w-]{1,100}$/, "Expected up to 100 letters, digits, _ or -"),
    name: z.string().trim().min(1),
    countryCode: countryCodeSchema,
    apiUrl: httpsUrlSchema.transform((url) => url.replace(/\/+$/, "")),
    timeoutSeconds: z.number().positive().max(120).default(30),
    tls: z
      .strictObject({ certificateFile, keyFile, caFile: certificateFile.optional() })
      .superRefine(assertKeyPair)
      .transform((files) => ({
        ...files.certificateFile,
        ...files.keyFile,
        caPem: files.caFile?.certificatePem,
      })),
  });

  return z.discriminatedUnion("protocol", [
    commonSchema.extend({
      protocol: z.literal("berlin_group"),
      serverIpAddress: z.ipv4(),
      consentModel: z.enum(["bank_offered", "global"]).default("bank_offered"),
      cardDebitAccounting: z.boolean().default(false),
      oauth: oauthSchema.optional(),
      signing: z
        .strictObject({ certificateFile, keyFile: signingKeyFile })
        .superRefine(assertKeyPair)
        .transform((files) => ({ ...files.certificateFile, ...files.keyFile }))
        .optional(),
    }),
    commonSchema.extend({
      protocol: z.literal("uk_open_banking"),
      oauth: oauthSchema.extend({ authMethod: z.enum(["private_key_jwt", "tls_client_auth"]) }),
      signing: z
        .strictObject({ keyFile: signingKeyFile, keyId: z.string().min(1) })
        .transform((signing) => ({ ...signing.keyFile, keyId: signing.keyId })),
    }),
  ]);
}

function assertUniqueIds(institutions, context) {
  institutions.forEach(({ id }, index) => {
    if (institutions.findIndex((institution) => institution.id === id) < index)
      context.addIssue({ code: "custom", path: [index, "id"], message: `Duplicate id "${id}"` });
  });
}

async function readJsonFile(filePath) {
  try {
    // TextDecoder drops the byte order mark that some editors write.
    return JSON.parse(new TextDecoder().decode(await readFile(filePath)));
  } catch (error) {
    throw new SetupError(`BANK_INSTITUTIONS_FILE cannot be read as JSON: ${error.message}`);
  }
}

/** Returns the institutions with their keys loaded. Throws one SetupError that names every problem. */
export async function readInstitutionsFile(filePath) {
  const institutionSchema = createInstitutionSchema(path.dirname(filePath));
  const result = await z
    .strictObject({ institutions: z.array(institutionSchema).superRefine(assertUniqueIds) })
    .safeParseAsync(await readJsonFile(filePath));
  if (result.success) return result.data.institutions;

  const problems = result.error.issues.map(
    (issue) => `  ${z.core.toDotPath(issue.path) || "(root)"}: ${issue.message}`,
  );
  throw new SetupError(["BANK_INSTITUTIONS_FILE is invalid:", ...problems].join("\n"));
}
