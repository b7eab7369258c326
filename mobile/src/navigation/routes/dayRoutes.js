import PhotoImportScreen from "../../screens/residency/PhotoImportScreen";
import TrackingSetupScreen from "../../screens/residency/TrackingSetupScreen";

export const DAY_ROUTES = {
  PhotoImport: PhotoImportScreen,
  TrackingSetup: TrackingSetupScreen,
};
