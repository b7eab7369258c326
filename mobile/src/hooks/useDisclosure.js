import { useState } from "react";

/** Holds whether a sheet or modal is open. Pass the result as its `disclosure` prop. */
export default function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, onOpen: () => setIsOpen(true), onClose: () => setIsOpen(false) };
}
