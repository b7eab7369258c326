import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { GUTTER } from "../../constants/layout";
import OptionCard from "./OptionCard";
import ScrollContainer from "./ScrollContainer";
import SearchField from "./SearchField";
import StateMessage from "./StateMessage";

/**
 * A search box over a long list of string values. Until the user types, the values that were
 * selected or suggested when it opened come first.
 */
export default function SearchList({
  searchLabel,
  searchValues,
  getRowProps,
  selectedValues = [],
  suggestedValues = [],
  role,
  onSelect,
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const [pinnedValues] = useState([...selectedValues, ...suggestedValues].filter(Boolean));
  const values =
    query.trim() === ""
      ? [...new Set([...pinnedValues, ...searchValues("")])]
      : searchValues(query);

  return (
    <>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      </View>
      <ScrollContainer
        component={FlatList}
        data={values}
        keyExtractor={(value) => value}
        contentContainerStyle={styles.list}
        renderItem={({ item: value }) => (
          <OptionCard
            {...getRowProps(value)}
            role={role}
            isSelected={selectedValues.includes(value)}
            onPress={() => onSelect(value)}
          />
        )}
        ListEmptyComponent={
          <StateMessage
            icon="search"
            title={t("common.noMatches.title")}
            text={t("common.noMatches.text")}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: 10 },
  list: { gap: 8 },
});
