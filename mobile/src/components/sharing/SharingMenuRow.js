// SLOT
export default function SharingMenuRow() {
  return null;
}
