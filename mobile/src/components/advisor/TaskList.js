import { useTranslation } from "react-i18next";
import { SectionList } from "react-native";
import Card from "../ui/Card";
import ResourceStatus from "../ui/ResourceStatus";
import ScrollContainer from "../ui/ScrollContainer";
import SectionTitle from "../ui/SectionTitle";
import StateMessage from "../ui/StateMessage";
import TaskRow from "./TaskRow";

export default function TaskList({ resource }) {
  const { t } = useTranslation();
  const listTasks = (status) => resource.data.tasks.filter((task) => task.status === status);
  const sections = [
    { key: "open", data: listTasks("open") },
    { key: "done", data: listTasks("done").reverse() },
  ].filter((section) => section.data.length > 0);

  return (
    <ScrollContainer
      component={SectionList}
      refreshable={resource}
      sections={sections}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={<ResourceStatus resource={resource} />}
      ListEmptyComponent={
        <StateMessage
          icon="checkmark-done"
          tone="success"
          title={t("advisor.tasks.empty.title")}
          text={t("advisor.tasks.empty.text")}
        />
      }
      renderSectionHeader={({ section }) => (
        <SectionTitle title={t(`advisor.tasks.groups.${section.key}`)} />
      )}
      renderItem={({ item: task }) => (
        <Card isGroup>
          <TaskRow task={task} />
        </Card>
      )}
    />
  );
}
