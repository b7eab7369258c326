import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

// Only iOS sends the "will" events. They let the layout change with the keyboard's animation.
const VISIBILITY_BY_EVENT_NAME = {
  keyboardWillShow: true,
  keyboardDidShow: true,
  keyboardWillHide: false,
  keyboardDidHide: false,
};

export default function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(Keyboard.isVisible());

  useEffect(() => {
    const subscriptions = Object.entries(VISIBILITY_BY_EVENT_NAME).map(([eventName, visibility]) =>
      Keyboard.addListener(eventName, () => setIsVisible(visibility)),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isVisible;
}
