import { getCountryName } from "@bideworth/domain/countries";
import {
  getCountryCurrency,
  MAX_ACCOUNT_NAME_LENGTH,
  parsePositiveAmount,
  parseSharePct,
} from "@bideworth/domain/money";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { createProperty, replaceProperty } from "../../services/accountService";
import { clearOwnerFilter } from "../../stores/moneyScopeStore";
import useStepFlow from "../useStepFlow";

const NEW_PROPERTY_ANSWERS = { name: "", valueText: "", shareText: "100", owedText: "" };

/** Returns `{ amount }`, `{ error }`, or storedAmount while the text is empty. */
function readAmount(text, currency, storedAmount) {
  if (text.trim() === "") return { amount: storedAmount };
  try {
    return { amount: parsePositiveAmount(text, currency) };
  } catch (error) {
    return { error };
  }
}

/** Returns how the typed answers are read. The mortgage's share follows the property's until it is typed. */
function readAnswers(answers) {
  const currency = answers.currency ?? (answers.country && getCountryCurrency(answers.country));
  const mortgageShareText = answers.mortgageShareText ?? answers.shareText;
  return {
    currency,
    value: readAmount(answers.valueText, currency, answers.storedValue),
    owed: readAmount(answers.owedText, currency, answers.storedOwed),
    sharePct: parseSharePct(answers.shareText),
    mortgageShareText,
    mortgageSharePct: parseSharePct(mortgageShareText),
  };
}

const STEPS = [
  { id: "propertyType", isAnswered: (answers) => answers.propertyType },
  { id: "country", isAnswered: (answers) => answers.country },
  { id: "value", isAnswered: (answers) => readAnswers(answers).value.amount },
  { id: "share", isAnswered: (answers) => readAnswers(answers).sharePct },
  { id: "hasMortgage", isAnswered: (answers) => answers.hasMortgage !== undefined },
  {
    id: "mortgage",
    isIncluded: (answers) => answers.hasMortgage === true,
    isAnswered: (answers) =>
      readAnswers(answers).owed.amount && readAnswers(answers).mortgageSharePct,
  },
  { id: "review" },
];

/** The amount fields start empty, so that a stored amount shows only through the balance mask. */
function getStoredAnswers({ propertyType, country, account, mortgageAccount }) {
  return {
    ...NEW_PROPERTY_ANSWERS,
    propertyType,
    country,
    name: account.name,
    currency: account.currency,
    storedValue: account.balance,
    shareText: String(account.sharePct),
    hasMortgage: Boolean(mortgageAccount),
    storedOwed: mortgageAccount?.balance.replace("-", ""),
    mortgageShareText: mortgageAccount && String(mortgageAccount.sharePct),
  };
}

/** Adds a property, or edits storedProperty. With stepId, it asks that one question. */
export default function usePropertyFlow({ property: storedProperty, stepId } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function getDefaultName({ propertyType, country }) {
    const type = t(`money.property.types.${propertyType}`);
    return t("money.property.defaultName", { type, country: country && getCountryName(country) });
  }

  async function saveProperty(answers) {
    const { currency, value, owed, sharePct, mortgageSharePct } = readAnswers(answers);
    const { propertyType, country, hasMortgage } = answers;
    const name = answers.name.trim() || getDefaultName(answers);
    const mortgageName = t("money.property.mortgageName", { name }).slice(
      0,
      MAX_ACCOUNT_NAME_LENGTH,
    );
    const mortgage = hasMortgage
      ? { name: mortgageName, amountOwed: owed.amount, sharePct: mortgageSharePct }
      : null;
    const property = {
      name,
      propertyType,
      country,
      currency,
      value: value.amount,
      sharePct,
      mortgage,
    };
    if (storedProperty) {
      await replaceProperty(storedProperty.accountId, property);
    } else {
      await createProperty(property);
      clearOwnerFilter();
    }
    navigation.goBack();
  }

  const flow = useStepFlow({
    steps: stepId ? STEPS.filter(({ id }) => id === stepId) : STEPS,
    initialAnswers: storedProperty ? getStoredAnswers(storedProperty) : NEW_PROPERTY_ANSWERS,
    onFinish: saveProperty,
  });
  return { flow, reading: readAnswers(flow.answers), defaultName: getDefaultName(flow.answers) };
}
