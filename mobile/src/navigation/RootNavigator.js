import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import useThemeColors from "../hooks/useThemeColors";
import { useSessionStore } from "../stores/sessionStore";
import { MEMBER_ROUTES } from "./routes";
import { ONBOARDING_ROUTES, PENDING_SIGNUP_ROUTES, SIGNED_OUT_ROUTES } from "./routes/authRoutes";

const Stack = createNativeStackNavigator();

function selectRoutes({ user, pendingSignup }) {
  if (user) return user.onboardingDone ? MEMBER_ROUTES : ONBOARDING_ROUTES;
  return pendingSignup ? PENDING_SIGNUP_ROUTES : SIGNED_OUT_ROUTES;
}

export default function RootNavigator() {
  const colors = useThemeColors();
  const routes = useSessionStore(selectRoutes);
  const theme = {
    ...DefaultTheme,
    dark: colors.isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={theme}>
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(routes).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
