import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";
import CardSegment from "../../components/money/CardSegment";
import DayHeading from "../../components/money/DayHeading";
import OwnerFilter from "../../components/money/OwnerFilter";
import TransactionItem from "../../components/money/TransactionItem";
import Button from "../../components/ui/Button";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import ScrollContainer from "../../components/ui/ScrollContainer";
import SearchField from "../../components/ui/SearchField";
import SegmentedControl from "../../components/ui/SegmentedControl";
import StateMessage from "../../components/ui/StateMessage";
import { GAP } from "../../constants/layout";
import useTransactions from "../../hooks/money/useTransactions";

function renderTransaction({ item, index, section }) {
  return (
    <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
      <TransactionItem transaction={item} detail={item.accountName} />
    </CardSegment>
  );
}

function getEmptyState({ queryText, isFlaggedOnly }) {
  if (queryText.trim() !== "") return { name: "search", icon: "search" };
  if (isFlaggedOnly) return { name: "flagged", icon: "shield-checkmark", tone: "success" };
  return { name: "all", icon: "receipt" };
}

export default function TransactionsScreen({ route }) {
  const { t } = useTranslation();
  const list = useTransactions(route.params);
  const { scope, resource } = list;
  const emptyState = getEmptyState(list);

  const filters = (
    <View style={styles.filters}>
      <SearchField
        label={t("money.transactions.search")}
        value={list.queryText}
        onChangeText={list.setQueryText}
      />
      {!scope.partner && (
        <SegmentedControl
          options={[
            { value: false, label: t("money.transactions.everything") },
            { value: true, label: t("money.transactions.toCheck") },
          ]}
          value={list.isFlaggedOnly}
          onChange={list.setIsFlaggedOnly}
        />
      )}
      {!route.params?.accountId && <OwnerFilter scope={scope} />}
      <ResourceView resource={resource} />
    </View>
  );

  return (
    <Screen
      title={route.params?.accountName ?? t("money.transactions.title")}
      subtitle={scope.title}
      hasOwnScroll
    >
      <ScrollContainer
        component={SectionList}
        refreshable={list.refreshable}
        sections={list.sections}
        renderItem={renderTransaction}
        renderSectionHeader={({ section }) => <DayHeading date={section.date} today={list.today} />}
        stickySectionHeadersEnabled={false}
        initialNumToRender={24}
        keyboardDismissMode="on-drag"
        onEndReached={list.loadNextPage}
        contentContainerStyle={styles.list}
        ListHeaderComponent={filters}
        ListEmptyComponent={
          resource.data && !resource.isPlaceholder ? (
            <StateMessage
              icon={emptyState.icon}
              tone={emptyState.tone}
              title={t(`money.transactions.empty.${emptyState.name}.title`)}
              text={t(`money.transactions.empty.${emptyState.name}.text`)}
            />
          ) : null
        }
        ListFooterComponent={
          list.hasMore ? (
            <Button
              variant="text"
              label={t("money.transactions.loadMore")}
              isLoading={list.isLoadingMore}
              onPress={list.loadNextPage}
            />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { gap: GAP }, list: { gap: 0 } });
