import { useTranslation } from "react-i18next";
import AdvisorHeader from "../../components/advisor/AdvisorHeader";
import MessageComposer from "../../components/advisor/MessageComposer";
import NoAdvisorSection from "../../components/advisor/NoAdvisorSection";
import TaskList from "../../components/advisor/TaskList";
import ThreadMessages from "../../components/advisor/ThreadMessages";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import useAdvisorTab from "../../hooks/advisor/useAdvisorTab";

export default function AdvisorScreen() {
  const { t } = useTranslation();
  const { resource, showsThread, section, setSection } = useAdvisorTab();

  if (!showsThread) {
    return (
      <Screen title={t("advisor.title")} tipName="NoAdvisor" refreshable={resource}>
        <ResourceView resource={resource}>
          {({ invites }) => <NoAdvisorSection invites={invites} />}
        </ResourceView>
      </Screen>
    );
  }

  const { link, tasks } = resource.data;
  const showsMessages = section === "messages";
  return (
    <Screen
      hasOwnScroll
      tipName={showsMessages ? "Advisor" : "AdvisorTasks"}
      header={
        <AdvisorHeader
          advisor={link.advisor}
          tasks={tasks}
          section={section}
          onChangeSection={setSection}
        />
      }
      footer={showsMessages && <MessageComposer link={link} />}
    >
      {showsMessages ? <ThreadMessages resource={resource} /> : <TaskList resource={resource} />}
    </Screen>
  );
}
