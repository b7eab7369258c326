import { useTranslation } from "react-i18next";
import { saveInviteAnswer } from "../../services/advisorService";
import { showSuccessToast } from "../../utils/toasts";
import useAction from "../useAction";

export default function useInviteAnswer({ id, advisor }) {
  const { t } = useTranslation();

  async function answerInvite(status) {
    await saveInviteAnswer(id, status);
    showSuccessToast(t(`advisor.invite.${status}`, { name: advisor.displayName }));
  }

  const acceptAction = useAction(() => answerInvite("accepted"));
  const declineAction = useAction(() => answerInvite("declined"));
  return { acceptAction, declineAction };
}
