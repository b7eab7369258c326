import { useTranslation } from "react-i18next";
import useStatementHistory from "../../hooks/money/useStatementHistory";
import { formatInstant } from "../../utils/dates";
import Button from "../ui/Button";
import Card from "../ui/Card";
import LinkButton from "../ui/LinkButton";
import Notice from "../ui/Notice";
import ResourceView from "../ui/ResourceView";
import Row from "../ui/Row";
import Screen from "../ui/Screen";
import SectionTitle from "../ui/SectionTitle";
import { sumAddedCounts } from "./statementCounts";

const INSTRUCTIONS = [
  { key: "download", icon: "download", tone: "secondary" },
  { key: "check", icon: "eye", tone: "info" },
  { key: "privacy", icon: "shield-checkmark", tone: "success" },
];

function ImportRow({ statementImport, onUndo }) {
  const { t } = useTranslation();
  const { fileName, accounts, createdAt } = statementImport;
  const accountNames = accounts.map(({ name }) => name).join(", ");
  const countText = t("statements.transactionCount", { count: sumAddedCounts(accounts) });
  return (
    <Row
      icon="document-text"
      title={fileName}
      detail={`${accountNames}\n${countText} · ${formatInstant(createdAt)}`}
      trailing={
        <LinkButton
          label={t("common.undo")}
          aria-label={t("statements.undo.label", { fileName })}
          onPress={() => onUndo(statementImport)}
        />
      }
    />
  );
}

/** The first step: how to get a statement, the file picker, and earlier imports with Undo. */
export default function StatementPicker({ flow, onUndo }) {
  const { t } = useTranslation();
  const history = useStatementHistory();
  return (
    <Screen
      title={t("statements.title")}
      footer={
        <>
          {Boolean(flow.errorText) && (
            <Notice
              tone="danger"
              icon="alert-circle"
              title={t("statements.pick.failed")}
              text={flow.errorText}
            />
          )}
          <Button
            icon="folder-open"
            label={t("statements.pick.button")}
            isLoading={flow.isPending}
            onPress={flow.pickFile}
          />
        </>
      }
    >
      <Card isGroup>
        {INSTRUCTIONS.map(({ key, ...tileProps }) => (
          <Row
            key={key}
            {...tileProps}
            title={t(`statements.pick.${key}.title`)}
            detail={t(`statements.pick.${key}.text`)}
          />
        ))}
      </Card>
      <ResourceView resource={history}>
        {({ imports }) =>
          imports.length > 0 && (
            <>
              <SectionTitle title={t("statements.pick.history")} />
              <Card isGroup>
                {imports.map((item) => (
                  <ImportRow key={item.id} statementImport={item} onUndo={onUndo} />
                ))}
              </Card>
            </>
          )
        }
      </ResourceView>
    </Screen>
  );
}
