import { StatusBar } from "expo-status-bar";
import { Image, KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import logoImage from "../../assets/splash.png";
import { AUTH_PALETTE } from "../../constants/palettes";
import { PaletteContext } from "../../contexts/PaletteContext";
import useIsCompactHeight from "../../hooks/useIsCompactHeight";
import Card from "../ui/Card";
import Text from "../ui/Text";

/** The dark page of the sign-in screens: the logo, a title, and children in a card. */
export default function AuthLayout({ title, text, children }) {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactHeight();
  return (
    <PaletteContext value={AUTH_PALETTE}>
      <StatusBar style="light" />
      <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
        <View style={styles.discs}>
          <View style={[styles.disc, styles.topDisc]} />
          <View style={[styles.disc, styles.bottomDisc]} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingTop: isCompact ? 20 : "12%", paddingBottom: insets.bottom + 24 },
            !children && styles.centered,
          ]}
        >
          {!isCompact && <Image source={logoImage} aria-hidden style={styles.logo} />}
          <Text role="heading" variant="stepTitle" isCentered>
            {title}
          </Text>
          <Text color="textSecondary" isCentered>
            {text}
          </Text>
          {children && <Card style={styles.card}>{children}</Card>}
        </ScrollView>
      </KeyboardAvoidingView>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: AUTH_PALETTE.background },
  discs: { position: "absolute", inset: 0, overflow: "hidden" },
  disc: {
    position: "absolute",
    width: 300,
    height: 300,
    borderRadius: 150,
    backgroundColor: AUTH_PALETTE.disc,
  },
  topDisc: { top: -120, left: -100 },
  bottomDisc: { bottom: -100, right: -120 },
  content: { gap: 8, paddingHorizontal: 20 },
  centered: { flexGrow: 1, justifyContent: "center" },
  logo: { width: 88, height: 88, alignSelf: "center" },
  card: { gap: 14, marginTop: 14, paddingHorizontal: 18, paddingVertical: 18 },
});
