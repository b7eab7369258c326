import { getCountryName } from "@bideworth/domain/countries";
import { useTranslation } from "react-i18next";
import YearStartOptions from "../../components/residency/YearStartOptions";
import Button from "../../components/ui/Button";
import OptionCard from "../../components/ui/OptionCard";
import StepFlow from "../../components/ui/StepFlow";
import TextField from "../../components/ui/TextField";
import useLimitFlow from "../../hooks/residency/useLimitFlow";

export default function LimitScreen({ route }) {
  const { t } = useTranslation();
  const { flow, isMaxDaysValid, resetAction } = useLimitFlow(route.params);
  const { answers, updateAnswers } = flow;

  const views = {
    isTarget: {
      icon: "flag",
      content: (
        <>
          <OptionCard
            title={t("residency.limit.stayUnder")}
            detail={t("residency.limit.stayUnderDetail")}
            isSelected={!answers.isTarget}
            onPress={() => updateAnswers({ isTarget: false })}
          />
          <OptionCard
            title={t("residency.limit.beResident")}
            detail={t("residency.limit.beResidentDetail")}
            isSelected={answers.isTarget}
            onPress={() => updateAnswers({ isTarget: true })}
          />
          <Button
            variant="text"
            label={t("residency.limit.reset")}
            isLoading={resetAction.isPending}
            onPress={resetAction.runAction}
          />
        </>
      ),
    },
    maxDays: {
      icon: "speedometer",
      content: (
        <TextField
          label={t("residency.limit.maxDays")}
          inputMode="numeric"
          maxLength={3}
          selectTextOnFocus
          value={answers.maxDaysText}
          onChangeText={(maxDaysText) => updateAnswers({ maxDaysText })}
          errorText={isMaxDaysValid ? null : t("residency.limit.maxDaysError")}
        />
      ),
    },
    yearStart: {
      content: (
        <YearStartOptions
          yearStart={answers.yearStart}
          onChange={(yearStart) => updateAnswers({ yearStart })}
        />
      ),
    },
  };

  return (
    <StepFlow
      flow={flow}
      views={views}
      textKey="residency.limit"
      textValues={{ country: getCountryName(route.params.countryCode) }}
    />
  );
}
