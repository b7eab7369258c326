import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { getAdvisorLink } from "../../stores/threadStore";
import useAdvisorOverview from "./useAdvisorOverview";

/** `section` is "messages" or "tasks". Alerts and links lead here, so unread messages come first. */
export default function useAdvisorTab() {
  const { resource } = useAdvisorOverview();
  const [section, setSection] = useState("messages");

  useFocusEffect(
    useCallback(() => {
      if (getAdvisorLink()?.unreadCount) setSection("messages");
    }, []),
  );

  return { resource, section, setSection };
}
