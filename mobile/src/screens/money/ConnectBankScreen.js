import { getCountryFlag, getCountryName } from "@bideworth/domain/countries";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import AddMoneyRows from "../../components/money/AddMoneyRows";
import CardSegment from "../../components/money/CardSegment";
import ResourceView from "../../components/ui/ResourceView";
import Row from "../../components/ui/Row";
import Screen from "../../components/ui/Screen";
import ScrollContainer from "../../components/ui/ScrollContainer";
import SearchField from "../../components/ui/SearchField";
import SectionTitle from "../../components/ui/SectionTitle";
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
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <SearchField label={t("money.connect.search")} value={query} onChangeText={setQuery} />
            <ResourceView resource={resource} />
          </View>
        }
        renderItem={({ item: { id, name, countryCode }, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === institutions.length - 1}>
            <Row
              emoji={getCountryFlag(countryCode)}
              title={name}
              detail={getCountryName(countryCode)}
              onPress={() =>
                navigation.replace("BankLink", { institutionId: id, institutionName: name })
              }
            />
          </CardSegment>
        )}
        ListFooterComponent={
          <View style={styles.footer}>
            <SectionTitle title={t("money.connect.notListed")} />
            <AddMoneyRows
              omittedRouteName="ConnectBank"
              onSelect={(routeName) => navigation.replace(routeName)}
            />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  header: { gap: GAP, paddingBottom: GAP },
  footer: { gap: GAP, paddingTop: GAP },
});
