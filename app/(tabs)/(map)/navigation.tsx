import { NavigationScreen } from "@/src/features/navigation/screens/NavigationScreen";

export default function NavigationRoute() {
  return <NavigationScreen />;
}
