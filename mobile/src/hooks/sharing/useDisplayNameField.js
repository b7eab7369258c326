import { useState } from "react";
import { changeProfile } from "../../stores/sessionStore";
import useCurrentUser from "../useCurrentUser";

/** Asks for the member's name the first time that sharing needs it. */
export default function useDisplayNameField() {
  const isNeeded = !useCurrentUser().displayName;
  const [text, setText] = useState("");

  async function saveIfNeeded() {
    if (isNeeded) await changeProfile({ displayName: text.trim() });
  }

  return { isNeeded, isComplete: !isNeeded || text.trim() !== "", text, setText, saveIfNeeded };
}
