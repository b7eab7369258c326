import { memo } from "react";
import { addDays } from "@bideworth/domain/calendar";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { GUTTER } from "../../constants/layout";
import { formatShortDate, getLocalDate, getToday } from "../../utils/dates";
import Text from "../ui/Text";

// A new entry scrolls into view only when the reader is already near the newest one.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

const DateHeading = memo(function DateHeading({ timestamp, previousTimestamp, today }) {
  const { t } = useTranslation();
  const date = getLocalDate(timestamp);
  if (previousTimestamp && getLocalDate(previousTimestamp) >= date) return null;

  const namesByDate = { [today]: t("chat.today"), [addDays(today, -1)]: t("chat.yesterday") };
  return (
    <Text variant="detail" role="heading" isCentered style={styles.date}>
      {namesByDate[date] ?? formatShortDate(date)}
    </Text>
  );
});

/**
 * A virtualized conversation that opens at its newest entry. entries: `[{ key, timestamp }]`, oldest
 * first. `header` goes above the oldest entry, and onLoadOlder is called near it. The list is
 * inverted, so `ref.current.scrollToOffset({ offset: 0 })` shows the newest entry.
 */
export default function ChatList({ ref, entries, renderEntry, header, onLoadOlder }) {
  const { t } = useTranslation();
  const today = getToday();
  const reversedEntries = [...entries].reverse();
  return (
    <FlatList
      ref={ref}
      inverted
      aria-label={t("chat.conversation")}
      data={reversedEntries}
      renderItem={({ item: entry, index }) => (
        <View style={styles.entry}>
          <DateHeading
            today={today}
            timestamp={entry.timestamp}
            previousTimestamp={reversedEntries[index + 1]?.timestamp}
          />
          {renderEntry(entry)}
        </View>
      )}
      ListFooterComponent={header}
      onEndReached={onLoadOlder && (() => onLoadOlder())}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: "flex-end",
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
  },
  entry: { paddingVertical: 4 },
  date: { marginTop: 2, marginBottom: 10 },
});
