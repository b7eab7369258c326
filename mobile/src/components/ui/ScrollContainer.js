import { RefreshControl, ScrollView, StyleSheet } from "react-native";
import { GAP, GUTTER } from "../../constants/layout";
import useScreenLayout from "../../hooks/useScreenLayout";
import useThemeColors from "../../hooks/useThemeColors";

/**
 * A screen's scrolling area: gutters, bottom clearance and pull to refresh. `component` may be
 * FlatList or SectionList. refreshable: `{ isRefreshing, refreshData }`, as useResource returns.
 */
export default function ScrollContainer({
  component: Component = ScrollView,
  refreshable,
  hasFooter = false,
  contentContainerStyle,
  ...scrollProps
}) {
  const colors = useThemeColors();
  const { bottomClearance } = useScreenLayout();

  return (
    <Component
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: GAP + (hasFooter ? 0 : bottomClearance) },
        contentContainerStyle,
      ]}
      refreshControl={
        refreshable && (
          <RefreshControl
            refreshing={refreshable.isRefreshing}
            onRefresh={refreshable.refreshData}
            tintColor={colors.primary}
            colors={[colors.primary]}
          />
        )
      }
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: 2 },
});
