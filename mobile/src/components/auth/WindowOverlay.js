import { BackHandler, Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

/**
 * Shows children above everything in the app, an open Modal included. Android stacks Modals. iOS
 * does not present one beside another, so there the children are added to the window itself.
 */
export default function WindowOverlay({ children }) {
  if (Platform.OS === "ios") {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    );
  }
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={BackHandler.exitApp}>
      {children}
    </Modal>
  );
}
