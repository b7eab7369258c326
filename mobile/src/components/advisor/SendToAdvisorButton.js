// SLOT
export default function SendToAdvisorButton() {
  return null;
}
