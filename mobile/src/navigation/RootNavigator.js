import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import useLinkNavigation from "../hooks/settings/useLinkNavigation";
import useThemeColors from "../hooks/useThemeColors";
import { useSessionStore } from "../stores/sessionStore";
import FeatureGuard from "./FeatureGuard";
import { MEMBER_ROUTES } from "./routes";
import { ONBOARDING_ROUTES, PENDING_SIGNUP_ROUTES, SIGNED_OUT_ROUTES } from "./routes/authRoutes";
import { ROUTE_FEATURES } from "./routes/planRoutes";

const Stack = createNativeStackNavigator();

function selectRoutes({ user, pendingSignup }) {
  if (user) return user.onboardingDone ? MEMBER_ROUTES : ONBOARDING_ROUTES;
  return pendingSignup ? PENDING_SIGNUP_ROUTES : SIGNED_OUT_ROUTES;
}

function renderScreenLayout({ route, children }) {
  const feature = ROUTE_FEATURES[route.name];
  return feature ? <FeatureGuard feature={feature}>{children}</FeatureGuard> : children;
}

export default function RootNavigator() {
  const colors = useThemeColors();
  const routes = useSessionStore(selectRoutes);
  const linkProps = useLinkNavigation();
  const theme = {
    ...DefaultTheme,
    dark: colors.isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={theme} {...linkProps}>
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
          {Object.entries(routes).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
