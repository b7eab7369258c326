// SLOT
export default function DocumentLinkRow() {
  return null;
}
