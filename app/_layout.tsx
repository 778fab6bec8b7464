import { RecoveryScreen } from "@/src/features/startup/screens/RecoveryScreen";
import { RootLayout } from "@/src/features/startup/screens/RootLayout";

// A deep link opens its screen above the tabs, so that Back has a destination.
export const unstable_settings = { anchor: "(tabs)" };

export const ErrorBoundary = RecoveryScreen;

export default RootLayout;
