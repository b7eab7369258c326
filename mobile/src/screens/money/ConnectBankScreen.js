import { getCountryFlag, getCountryName } from "@bideworth/domain/countries";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import Card from "../../components/ui/Card";
import Notice from "../../components/ui/Notice";
import ResourceView from "../../components/ui/ResourceView";
import Row from "../../components/ui/Row";
import Screen from "../../components/ui/Screen";
import ScrollContainer from "../../components/ui/ScrollContainer";
import SearchField from "../../components/ui/SearchField";
import { GAP } from "../../constants/layout";
import useInstitutionSearch from "../../hooks/money/useInstitutionSearch";

export default function ConnectBankScreen({ navigation }) {
  const { t } = useTranslation();
  const { resource, query, setQuery, institutions } = useInstitutionSearch();

  return (
    <Screen title={t("money.connect.title")} hasOwnScroll>
      <ScrollContainer
        component={FlatList}
        data={institutions}
        ListHeaderComponent={
          <View style={styles.header}>
            <SearchField label={t("money.connect.search")} value={query} onChangeText={setQuery} />
            <ResourceView resource={resource} />
          </View>
        }
        renderItem={({ item: { id, name, countryCode } }) => (
          <Card isGroup>
            <Row
              emoji={getCountryFlag(countryCode)}
              title={name}
              detail={getCountryName(countryCode)}
              onPress={() =>
                navigation.replace("BankLink", { institutionId: id, institutionName: name })
              }
            />
          </Card>
        )}
        ListFooterComponent={
          <Notice
            title={t("money.connect.notListed")}
            text={t("money.connect.notListedText")}
            links={[
              {
                label: t("money.accounts.importStatement"),
                onPress: () => navigation.replace("StatementImport"),
              },
              { label: t("money.manual.open"), onPress: () => navigation.replace("ManualAccount") },
            ]}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: GAP } });
