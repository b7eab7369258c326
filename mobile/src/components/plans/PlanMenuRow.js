// SLOT
export default function PlanMenuRow() {
  return null;
}
