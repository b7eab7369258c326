// SLOT
export default function AdvisorInvites() {
  return null;
}
