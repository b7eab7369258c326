import { useState } from "react";
import { useTranslation } from "react-i18next";
import SectionTitle from "../ui/SectionTitle";
import AttentionList from "./AttentionList";

// A longer list collapses, so that the first accounts fit on the screen.
const MAX_UNCOLLAPSED_COUNT = 3;
const COLLAPSED_COUNT = 2;

export default function PriorityActions({ actions }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // Tasks that were already done at mount go last. One that is ticked afterwards keeps its position.
  const [initialDoneIds] = useState(() =>
    actions.filter(({ task }) => task?.status === "done").map(({ id }) => id),
  );
  if (actions.length === 0) return null;

  const sortedActions = [
    ...actions.filter(({ id }) => !initialDoneIds.includes(id)),
    ...actions.filter(({ id }) => initialDoneIds.includes(id)),
  ];
  const isCollapsible = actions.length > MAX_UNCOLLAPSED_COUNT;
  const toggleLink = {
    label: isExpanded ? t("home.showFewer") : t("home.showAll", { count: actions.length }),
    "aria-expanded": isExpanded,
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <>
      <SectionTitle title={t("home.priorityActions")} link={isCollapsible && toggleLink} />
      <AttentionList
        items={
          isCollapsible && !isExpanded ? sortedActions.slice(0, COLLAPSED_COUNT) : sortedActions
        }
      />
    </>
  );
}
