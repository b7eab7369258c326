import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Keyboard, StyleSheet, View } from "react-native";
import { GUTTER } from "../../constants/layout";
import OptionCard from "./OptionCard";
import ScrollContainer from "./ScrollContainer";
import SearchField from "./SearchField";
import StateMessage from "./StateMessage";

// In viewport heights. FlatList's default of 21 mounts about half of the countries on opening.
const WINDOW_SIZE = 7;

/**
 * A search box over a long list of string values. Until the user types, the selected and suggested
 * values come first. Rows keep their order until the query changes.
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
  const [pinnedValues, setPinnedValues] = useState(selectedValues);
  const values =
    query.trim() === ""
      ? [...new Set([...pinnedValues, ...suggestedValues, ...searchValues("")])].filter(Boolean)
      : searchValues(query);

  function changeQuery(nextQuery) {
    setQuery(nextQuery);
    setPinnedValues(selectedValues);
  }

  /** Checking a search result ends the search, so that every checked value shows. */
  function selectValue(value) {
    onSelect(value);
    if (role !== "checkbox" || query === "") return;
    setQuery("");
    setPinnedValues([value, ...selectedValues]);
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={query} onChangeText={changeQuery} />
      </View>
      <ScrollContainer
        component={FlatList}
        data={values}
        windowSize={WINDOW_SIZE}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        keyExtractor={(value) => value}
        contentContainerStyle={styles.list}
        renderItem={({ item: value }) => (
          <OptionCard
            {...getRowProps(value)}
            role={role}
            isSelected={selectedValues.includes(value)}
            onPress={() => selectValue(value)}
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
