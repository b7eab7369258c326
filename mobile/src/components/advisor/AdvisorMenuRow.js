// SLOT
export default function AdvisorMenuRow() {
  return null;
}
