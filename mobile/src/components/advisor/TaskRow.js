// SLOT
export default function TaskRow() {
  return null;
}
