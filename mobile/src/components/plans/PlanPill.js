// SLOT
export default function PlanPill() {
  return null;
}
