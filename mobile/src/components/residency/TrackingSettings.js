// SLOT
export default function TrackingSettings() {
  return null;
}
