import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { GUTTER } from "../../constants/layout";
import useScreenLayout from "../../hooks/useScreenLayout";
import useThemeColors from "../../hooks/useThemeColors";
import ConfirmSheet from "./ConfirmSheet";
import Header from "./Header";
import ScreenTip from "./ScreenTip";
import ScrollContainer from "./ScrollContainer";

/**
 * A page: a header, scrolling children and a footer that stays above the keyboard. `header`
 * replaces the standard one. With hasOwnScroll, children bring their own ScrollContainer.
 * The tip follows the content, or precedes a list that has no end. tipName defaults to the route.
 */
export default function Screen({
  title,
  subtitle,
  actions,
  header,
  footer,
  refreshable,
  backGuard,
  hasOwnScroll = false,
  tipName,
  children,
}) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const navigation = useNavigation();
  const { isTab, topInset, bottomClearance } = useScreenLayout();
  const onBack = backGuard?.onBack ?? (navigation.canGoBack() ? navigation.goBack : undefined);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { backgroundColor: colors.background, paddingTop: topInset }]}
    >
      {header ?? (
        <Header title={title} subtitle={subtitle} isTab={isTab} actions={actions} onBack={onBack} />
      )}
      {hasOwnScroll ? (
        <>
          <ScreenTip name={tipName} style={styles.pinnedTip} />
          {children}
        </>
      ) : (
        <ScrollContainer refreshable={refreshable} hasFooter={Boolean(footer)}>
          {children}
          <ScreenTip name={tipName} />
        </ScrollContainer>
      )}
      {footer && <View style={[styles.footer, { paddingBottom: bottomClearance }]}>{footer}</View>}
      {backGuard && (
        <ConfirmSheet
          disclosure={backGuard.discardDisclosure}
          title={t("common.discard.title")}
          text={t("common.discard.text")}
          confirmLabel={t("common.discard.confirm")}
          isDestructive
          onConfirm={navigation.goBack}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  pinnedTip: { marginHorizontal: GUTTER, marginBottom: 8 },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 8 },
});
