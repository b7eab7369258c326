// SLOT
export default function UnreadMessagesRow() {
  return null;
}
