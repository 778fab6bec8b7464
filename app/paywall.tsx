import { PaywallScreen } from "@/src/features/paywall/screens/PaywallScreen";

export default function PaywallRoute() {
  return <PaywallScreen />;
}
