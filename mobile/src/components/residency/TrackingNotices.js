// SLOT
export default function TrackingNotices() {
  return null;
}
