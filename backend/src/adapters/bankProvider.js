/**
 * The bankProvider interface. `credentials` is JSON that only the provider reads.
 *
 * - listInstitutions() → [{ id, name, countryCode, region }]
 * - startConsent({ institutionId, state, redirectUrl, userIpAddress }) → { consentUrl, credentials }
 * - completeConsent({ institutionId, credentials, callbackParameters, userIpAddress })
 *   → { credentials, consentExpiresAt }
 * - fetchAccounts({ institutionId, credentials, fromDate, userIpAddress, saveCredentials })
 *   → [{ accountNumber, name, type, currency, balance, transactions }]
 *   transaction: { externalId, date, amount, currency, description, merchant, status }
 *   fromDate is null for all history. userIpAddress is set only when the user asked for the read.
 *   The provider awaits saveCredentials(credentials) as soon as a token is refreshed.
 * - revokeConsent({ institutionId, credentials })
 *
 * Failures are AppErrors: consent_rejected, consent_expired, bank_unavailable, or
 * bank_rate_limited with details.retryAfterSeconds.
 */
export async function createBankProvider() {
  // No open-banking protocol is implemented, so production lists no institution to link.
  return { listInstitutions: () => [] };
}
