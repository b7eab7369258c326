import { MAX_ACCOUNT_NAME_LENGTH, PROPERTY_TYPES } from "@bideworth/domain/money";
import { useTranslation } from "react-i18next";
import AmountField from "../../components/money/AmountField";
import CurrencyPicker from "../../components/money/CurrencyPicker";
import PropertyReview from "../../components/money/PropertyReview";
import SharePercentField from "../../components/money/SharePercentField";
import CountryList from "../../components/ui/CountryList";
import OptionCard from "../../components/ui/OptionCard";
import StepFlow from "../../components/ui/StepFlow";
import TextField from "../../components/ui/TextField";
import usePropertyFlow from "../../hooks/money/usePropertyFlow";

const ICONS_BY_TYPE = { home: "home", rental: "key", land: "leaf", other: "business" };

export default function PropertyScreen({ route }) {
  const { t } = useTranslation();
  const { flow, reading, defaultName } = usePropertyFlow(route.params);
  const { answers, updateAnswers } = flow;
  const { currency } = reading;

  const views = {
    propertyType: {
      icon: "home",
      content: PROPERTY_TYPES.map((propertyType) => (
        <OptionCard
          key={propertyType}
          icon={ICONS_BY_TYPE[propertyType]}
          tone="success"
          title={t(`money.property.types.${propertyType}`)}
          isSelected={answers.propertyType === propertyType}
          onPress={() => updateAnswers({ propertyType })}
        />
      )),
    },
    country: {
      isList: true,
      content: (
        <CountryList
          selectedValues={[answers.country]}
          onSelect={(country) => updateAnswers({ country })}
        />
      ),
    },
    value: {
      icon: "pricetag",
      content: (
        <>
          <CurrencyPicker
            currency={currency}
            onChange={(code) => updateAnswers({ currency: code })}
          />
          <AmountField
            label={t("money.property.valueLabel", { currency })}
            currency={currency}
            reading={reading.value}
            value={answers.valueText}
            onChangeText={(valueText) => updateAnswers({ valueText })}
          />
        </>
      ),
    },
    share: {
      icon: "pie-chart",
      content: (
        <SharePercentField
          label={t("money.property.shareLabel")}
          sharePct={reading.sharePct}
          value={answers.shareText}
          onChangeText={(shareText) => updateAnswers({ shareText })}
        />
      ),
    },
    hasMortgage: {
      icon: "document-text",
      content: [true, false].map((hasMortgage) => (
        <OptionCard
          key={String(hasMortgage)}
          title={t(hasMortgage ? "common.yes" : "common.no")}
          isSelected={answers.hasMortgage === hasMortgage}
          onPress={() => updateAnswers({ hasMortgage })}
        />
      )),
    },
    mortgage: {
      icon: "document-text",
      content: (
        <>
          <AmountField
            label={t("money.property.owedLabel", { currency })}
            currency={currency}
            reading={reading.owed}
            value={answers.owedText}
            onChangeText={(owedText) => updateAnswers({ owedText })}
          />
          <SharePercentField
            label={t("money.property.mortgageShareLabel")}
            sharePct={reading.mortgageSharePct}
            value={reading.mortgageShareText}
            onChangeText={(mortgageShareText) => updateAnswers({ mortgageShareText })}
          />
        </>
      ),
    },
    review: {
      content: (
        <>
          <PropertyReview answers={answers} reading={reading} onEdit={flow.editStep} />
          <TextField
            label={t("money.manual.name")}
            placeholder={defaultName}
            maxLength={MAX_ACCOUNT_NAME_LENGTH}
            value={answers.name}
            onChangeText={(name) => updateAnswers({ name })}
          />
        </>
      ),
    },
  };

  return <StepFlow flow={flow} views={views} textKey="money.property" />;
}
