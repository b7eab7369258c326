// The fields of Account and Transaction API 4.0 responses that the adapter reads.
import { z } from "zod";
import { currencyCodeSchema, decimalSchema, optionalTextSchema } from "../bankAccounts.js";

const amountSchema = z.object({ Amount: decimalSchema, Currency: currencyCodeSchema });
const indicatorSchema = z.enum(["Credit", "Debit"]);
const dateTimeSchema = z.iso.datetime({ offset: true, local: true });
const partySchema = z.object({ Name: optionalTextSchema }).nullish();

/** Parses a page to `{ rows, nextHref }`. */
function createPageSchema(listName, rowSchema) {
  return z
    .object({
      Data: z.object({ [listName]: z.array(rowSchema).nullish() }),
      Links: z.object({ Next: optionalTextSchema }).nullish(),
    })
    .transform(({ Data, Links }) => ({ rows: Data[listName] ?? [], nextHref: Links?.Next }));
}

export const consentSchema = z
  .object({
    Data: z.object({
      ConsentId: z.string().min(1),
      Status: z.enum(["AWAU", "AUTH", "RJCT", "CANC", "EXPD"]),
      ExpirationDateTime: dateTimeSchema.nullish(),
    }),
  })
  .transform(({ Data }) => Data);

export const accountPageSchema = createPageSchema(
  "Account",
  z.object({
    AccountId: z.string().min(1),
    Status: optionalTextSchema,
    SwitchStatus: optionalTextSchema,
    AccountCategory: optionalTextSchema,
    AccountTypeCode: optionalTextSchema,
    Description: optionalTextSchema,
    Nickname: optionalTextSchema,
    Account: z
      .array(
        z.object({
          SchemeName: z.string(),
          Identification: z.string(),
          SecondaryIdentification: optionalTextSchema,
        }),
      )
      .nullish(),
  }),
);

export const balancePageSchema = createPageSchema(
  "Balance",
  z.object({
    Type: z.string(),
    DateTime: dateTimeSchema,
    CreditDebitIndicator: indicatorSchema,
    Amount: amountSchema.extend({ SubType: optionalTextSchema }),
    LocalAmount: amountSchema.nullish(),
    CreditLine: z
      .array(
        z.object({
          Included: z.boolean().nullish(),
          Type: optionalTextSchema,
          Amount: amountSchema.nullish(),
        }),
      )
      .nullish(),
  }),
);

export const transactionPageSchema = createPageSchema(
  "Transaction",
  z.object({
    TransactionId: optionalTextSchema,
    Status: z.enum(["BOOK", "PDNG", "FUTR", "INFO", "RJCT"]),
    BookingDateTime: dateTimeSchema,
    CreditDebitIndicator: indicatorSchema,
    Amount: amountSchema,
    TransactionInformation: optionalTextSchema,
    TransactionReference: optionalTextSchema,
    MerchantDetails: z.object({ MerchantName: optionalTextSchema }).nullish(),
    CreditorAccount: partySchema,
    DebtorAccount: partySchema,
    Balance: z.object({ Amount: amountSchema }).nullish(),
  }),
);
