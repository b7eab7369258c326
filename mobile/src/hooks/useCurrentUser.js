import { useSessionStore } from "../stores/sessionStore";

export default function useCurrentUser() {
  return useSessionStore((state) => state.user);
}
