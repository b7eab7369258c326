import { MAX_DISPLAY_NAME_LENGTH } from "@bideworth/domain/settings";
import { useTranslation } from "react-i18next";
import AnswerReview from "../../components/onboarding/AnswerReview";
import MenuRow from "../../components/settings/MenuRow";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import SectionTitle from "../../components/ui/SectionTitle";
import TextField from "../../components/ui/TextField";
import useProfile from "../../hooks/settings/useProfile";

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { saveAction, answersResource } = profile;

  return (
    <Screen
      title={t("settings.profile.title")}
      backGuard={profile.backGuard}
      refreshable={answersResource}
      footer={
        profile.isNameChanged && (
          <Button
            label={t("common.save")}
            isLoading={saveAction.isPending}
            onPress={saveAction.runAction}
          />
        )
      }
    >
      <TextField
        label={t("settings.profile.name")}
        hint={t("settings.profile.nameHint")}
        value={profile.nameText}
        onChangeText={profile.setNameText}
        errorText={saveAction.errorText}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Card isGroup>
        <MenuRow
          routeName="ChangeEmail"
          icon="mail"
          tone="info"
          title={t("auth.email")}
          detail={profile.user.email}
        />
      </Card>
      <SectionTitle title={t("onboarding.title")} />
      <ResourceView resource={answersResource}>
        {(answers) => (
          <AnswerReview
            answers={answers}
            onEdit={(stepId) => navigation.navigate("EditAnswer", { stepId, answers })}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
