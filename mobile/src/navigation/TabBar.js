import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import CountBadge from "../components/ui/CountBadge";
import Icon from "../components/ui/Icon";
import Text from "../components/ui/Text";
import Touchable from "../components/ui/Touchable";
import { GUTTER, MIN_BOTTOM_MARGIN, TAB_BAR_HEIGHT } from "../constants/layout";
import useUnreadMessageCount from "../hooks/advisor/useUnreadMessageCount";
import useIsKeyboardVisible from "../hooks/useIsKeyboardVisible";
import useThemeColors from "../hooks/useThemeColors";

const TAB_ICONS = {
  Home: "home",
  Residency: "earth",
  Assistant: "sparkles",
  Advisor: "chatbubbles",
  More: "grid",
};

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const unreadCount = useUnreadMessageCount();
  if (useIsKeyboardVisible()) return null;

  const unreadText = t("advisor.unreadCount", { count: unreadCount });
  const barStyle = {
    bottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN),
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    boxShadow: colors.floatingShadow,
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? "secondary" : "textSecondary";
        const label = t(`common.tabs.${name}`);
        const hasBadge = name === "Advisor" && unreadCount > 0;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            aria-label={hasBadge ? `${label}, ${unreadText}` : label}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isSelected && { backgroundColor: colors.secondaryTint }]}
          >
            <Icon
              name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              size={23}
              color={color}
            />
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.label}
            >
              {label}
            </Text>
            {hasBadge && <CountBadge count={unreadCount} style={styles.badge} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: GUTTER,
    right: GUTTER,
    height: TAB_BAR_HEIGHT,
    flexDirection: "row",
    paddingHorizontal: 5,
    paddingVertical: 8,
    borderRadius: 24,
    borderWidth: 1,
  },
  tab: {
    flexGrow: 1,
    minWidth: 48,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: 18,
  },
  label: { fontSize: 11 },
  badge: { top: 2, left: "54%" },
});
