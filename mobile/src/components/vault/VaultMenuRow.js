// SLOT
export default function VaultMenuRow() {
  return null;
}
