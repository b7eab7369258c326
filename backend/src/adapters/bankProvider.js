import { addMilliseconds, DAY_MS } from "@bideworth/domain/calendar";
import { createLogger } from "../utils/logger.js";
import { BankError } from "./openBanking/BankError.js";
import { createBerlinGroupAdapter } from "./openBanking/berlinGroup/adapter.js";
import { readInstitutionsFile } from "./openBanking/institutionsFile.js";
import { createUkAdapter } from "./openBanking/uk/adapter.js";

const CERTIFICATE_NOTICE_MS = 30 * DAY_MS;

const PROTOCOLS = {
  berlin_group: { createAdapter: createBerlinGroupAdapter, region: "EU" },
  uk_open_banking: { createAdapter: createUkAdapter, region: "UK" },
};

function logExpiringCertificates(institutions, { clock, logger }) {
  const noticeEnd = addMilliseconds(clock.getNow(), CERTIFICATE_NOTICE_MS);
  for (const { id: institutionId, tls, signing } of institutions) {
    for (const certificate of [tls.certificate, signing?.certificate].filter(Boolean)) {
      const validUntil = new Date(certificate.validTo);
      if (validUntil < noticeEnd)
        logger.warn({ institutionId, validUntil }, "bank certificate needs renewal");
    }
  }
}

/**
 * The bankProvider interface. `credentials` is JSON that only the provider reads.
 *
 * - listInstitutions() → [{ id, name, countryCode, region }]
 * - startConsent({ institutionId, state, redirectUrl, userIpAddress }) → { consentUrl, credentials }
 * - completeConsent({ institutionId, credentials, callbackParameters, userIpAddress })
 *   → { credentials, consentExpiresAt }
 * - fetchAccounts({ institutionId, credentials, fromDate, userIpAddress, saveCredentials })
 *   → [{ accountNumber, name, type, currency, balance, owner, transactions }]
 *   transaction: { externalId, date, amount, currency, description, merchant, status }
 *   fromDate is null for all history. userIpAddress is set only when the user asked for the read.
 *   The provider awaits saveCredentials(credentials) as soon as a token is refreshed.
 * - revokeConsent({ institutionId, credentials })
 *
 * Failures are AppErrors: consent_rejected, consent_expired, bank_unavailable, or
 * bank_rate_limited with details.retryAfterSeconds.
 */
export async function createBankProvider(config, clock, logger = createLogger(config.logLevel)) {
  const { bankInstitutionsFile } = config;
  const institutions = bankInstitutionsFile ? await readInstitutionsFile(bankInstitutionsFile) : [];
  logExpiringCertificates(institutions, { clock, logger });
  const adaptersById = new Map(
    institutions.map((institution) => [
      institution.id,
      PROTOCOLS[institution.protocol].createAdapter(institution, { clock, logger }),
    ]),
  );

  async function callAdapter(methodName, { institutionId, ...parameters }) {
    try {
      const adapter = adaptersById.get(institutionId);
      if (!adapter)
        throw new BankError("bank_unavailable", `institutionId ${institutionId} is not configured`);
      // A dual-stack socket reports an IPv4 client as ::ffff:a.b.c.d.
      const userIpAddress = parameters.userIpAddress?.replace(/^::ffff:(?=\d+\.)/i, "");
      return await adapter[methodName]({ ...parameters, userIpAddress });
    } catch (error) {
      if (error instanceof BankError) {
        const level = error.code.startsWith("consent_") ? "info" : "warn";
        logger[level]({ institutionId, methodName, reason: error.message }, "bank call failed");
      }
      throw error;
    }
  }

  return {
    listInstitutions: () =>
      institutions.map(({ id, name, countryCode, protocol }) => ({
        id,
        name,
        countryCode,
        region: PROTOCOLS[protocol].region,
      })),
    startConsent: (parameters) => callAdapter("startConsent", parameters),
    completeConsent: (parameters) => callAdapter("completeConsent", parameters),
    fetchAccounts: (parameters) => callAdapter("fetchAccounts", parameters),
    revokeConsent: (parameters) => callAdapter("revokeConsent", parameters),
  };
}
