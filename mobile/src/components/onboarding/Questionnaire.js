import { HELP_TOPICS, MOVING_OPTIONS } from "@bideworth/domain/onboarding";
import { useTranslation } from "react-i18next";
import { getToday } from "../../utils/dates";
import { toggleItem } from "../../utils/lists";
import { getLocaleCountryCode } from "../../utils/localeCountry";
import CountryList from "../ui/CountryList";
import DateCalendar from "../ui/DateCalendar";
import LinkButton from "../ui/LinkButton";
import OptionCard from "../ui/OptionCard";
import StepFlow from "../ui/StepFlow";
import AnswerReview from "./AnswerReview";

const TOPIC_ICONS = {
  residency: "calendar",
  net_worth: "wallet",
  tax: "document-text",
  moving: "airplane",
  property: "home",
  advisor: "briefcase",
};

/** Renders the onboarding questions of a useStepFlow result. */
export default function Questionnaire({ flow, textValues }) {
  const { t } = useTranslation();
  const { answers, updateAnswers } = flow;
  const localeCountryCode = getLocaleCountryCode();

  const views = {
    citizenships: {
      isList: true,
      content: (
        <CountryList
          role="checkbox"
          selectedValues={answers.citizenships}
          suggestedValues={[localeCountryCode]}
          onSelect={(code) =>
            updateAnswers({ citizenships: toggleItem(answers.citizenships, code) })
          }
        />
      ),
    },
    taxResidence: {
      isList: true,
      content: (
        <CountryList
          selectedValues={[answers.taxResidence]}
          suggestedValues={[...answers.citizenships, localeCountryCode]}
          onSelect={(taxResidence) => updateAnswers({ taxResidence })}
        />
      ),
    },
    helpTopics: {
      content: HELP_TOPICS.map((topic) => (
        <OptionCard
          key={topic}
          role="checkbox"
          icon={TOPIC_ICONS[topic]}
          title={t(`onboarding.helpTopics.${topic}`)}
          isSelected={answers.helpTopics.includes(topic)}
          onPress={() => updateAnswers({ helpTopics: toggleItem(answers.helpTopics, topic) })}
        />
      )),
    },
    moving: {
      icon: "airplane",
      content: MOVING_OPTIONS.map((moving) => (
        <OptionCard
          key={moving}
          title={t(`onboarding.moving.${moving}`)}
          isSelected={answers.moving === moving}
          onPress={() => updateAnswers({ moving })}
        />
      )),
    },
    moveCountry: {
      isList: true,
      content: (
        <CountryList
          selectedValues={[answers.moveCountry]}
          onSelect={(moveCountry) => updateAnswers({ moveCountry })}
        />
      ),
    },
    moveDate: {
      icon: "calendar",
      content: (
        <>
          <DateCalendar
            date={answers.moveDate}
            minDate={getToday()}
            onChange={(moveDate) => updateAnswers({ moveDate })}
          />
          {answers.moveDate && (
            <LinkButton
              label={t("onboarding.clearMoveDate")}
              onPress={() => updateAnswers({ moveDate: null })}
            />
          )}
        </>
      ),
    },
    review: {
      icon: "checkmark-done",
      content: <AnswerReview answers={answers} onEdit={flow.editStep} />,
    },
  };

  return <StepFlow flow={flow} views={views} textKey="onboarding" textValues={textValues} />;
}
