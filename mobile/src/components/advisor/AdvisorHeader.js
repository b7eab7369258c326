import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GUTTER } from "../../constants/layout";
import useIsKeyboardVisible from "../../hooks/useIsKeyboardVisible";
import Card from "../ui/Card";
import SegmentedControl from "../ui/SegmentedControl";
import Touchable from "../ui/Touchable";
import AdvisorIdentity from "./AdvisorIdentity";

export default function AdvisorHeader({ advisor, tasks, section, onChangeSection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const openTaskCount = tasks.filter((task) => task.status === "open").length;
  const options = [
    { value: "messages", label: t("advisor.sections.messages") },
    { value: "tasks", label: t("advisor.sections.tasks", { count: openTaskCount }) },
  ];

  return (
    <Card style={styles.header}>
      <Touchable onPress={() => navigation.navigate("AdvisorProfile")}>
        <AdvisorIdentity advisor={advisor} isCompact />
      </Touchable>
      {!isKeyboardVisible && (
        <SegmentedControl options={options} value={section} onChange={onChangeSection} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: GUTTER, marginVertical: 8, paddingVertical: 12, borderRadius: 20 },
});
