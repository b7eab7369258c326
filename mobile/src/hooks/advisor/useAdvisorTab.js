import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { getAdvisorLink } from "../../stores/threadStore";
import useAdvisorOverview from "./useAdvisorOverview";

/** `section` is "messages" or "tasks". Alerts and links lead here, so unread messages come first. */
export default function useAdvisorTab() {
  const { resource, activeLink } = useAdvisorOverview();
  const { link, invites } = resource.data ?? {};
  // An invite's e-mail links to this tab, so an open invite replaces an ended thread.
  const showsThread = Boolean(activeLink || (link && invites.length === 0));
  const [section, setSection] = useState("messages");

  useFocusEffect(
    useCallback(() => {
      if (getAdvisorLink()?.unreadCount) setSection("messages");
    }, []),
  );

  return { resource, showsThread, section, setSection };
}
