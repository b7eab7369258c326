// The fields of NextGenPSD2 1.3 responses that the adapter reads.
import { isCalendarDate } from "@bideworth/domain/calendar";
import { z } from "zod";
import { currencyCodeSchema, decimalSchema, optionalTextSchema } from "../bankAccounts.js";

const amountSchema = z.object({ currency: currencyCodeSchema, amount: decimalSchema });
const flagSchema = z.boolean().nullish();
const linkSchema = z
  .object({ href: z.string().nullish() })
  .transform(({ href }) => href)
  .nullish();
const dateSchema = z
  .string()
  .transform((dateOrDateTime) => dateOrDateTime.slice(0, 10))
  .refine(isCalendarDate);

export const authorisationSchema = z.object({
  _links: z.object({
    scaRedirect: linkSchema.pipe(z.url({ protocol: /^https$/ }).nullish()),
    startAuthorisation: linkSchema,
    confirmation: linkSchema,
  }),
});

export const createdConsentSchema = authorisationSchema.extend({ consentId: z.string().min(1) });

export const consentSchema = z.object({ consentStatus: z.string(), validUntil: z.iso.date() });

const accountSchema = z.object({
  resourceId: optionalTextSchema,
  iban: optionalTextSchema,
  bban: optionalTextSchema,
  maskedPan: optionalTextSchema,
  currency: currencyCodeSchema,
  name: optionalTextSchema,
  displayName: optionalTextSchema,
  product: optionalTextSchema,
  cashAccountType: optionalTextSchema,
  status: optionalTextSchema,
  usage: optionalTextSchema,
  debitAccounting: flagSchema,
  creditLimit: amountSchema.nullish(),
});

export const accountListSchema = z.object({ accounts: z.array(accountSchema) });

export const cardAccountListSchema = z.object({ cardAccounts: z.array(accountSchema) });

export const balanceReportSchema = z.object({
  debitAccounting: flagSchema,
  balances: z.array(
    z.object({
      balanceAmount: amountSchema,
      balanceType: z.string(),
      creditLimitIncluded: flagSchema,
      referenceDate: dateSchema.nullish(),
      lastChangeDateTime: dateSchema.nullish(),
    }),
  ),
});

const transactionSchema = z.object({
  transactionAmount: amountSchema,
  transactionId: optionalTextSchema,
  cardTransactionId: optionalTextSchema,
  entryReference: optionalTextSchema,
  bookingDate: dateSchema.nullish(),
  transactionDate: dateSchema.nullish(),
  valueDate: dateSchema.nullish(),
  creditorName: optionalTextSchema,
  debtorName: optionalTextSchema,
  cardAcceptorName: optionalTextSchema,
  remittanceInformationUnstructured: optionalTextSchema,
  remittanceInformationUnstructuredArray: z.array(z.string()).nullish(),
  additionalInformation: optionalTextSchema,
  transactionDetails: optionalTextSchema,
});

const transactionListSchema = z.object({
  booked: z.array(transactionSchema).nullish(),
  pending: z.array(transactionSchema).nullish(),
  _links: z.object({ next: linkSchema }).nullish(),
});

export const transactionReportSchema = z.object({
  debitAccounting: flagSchema,
  transactions: transactionListSchema.nullish(),
  cardTransactions: transactionListSchema.nullish(),
  _links: z.object({ download: linkSchema }).nullish(),
});
