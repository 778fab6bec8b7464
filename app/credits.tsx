import { CreditsScreen } from "@/src/features/settings/screens/CreditsScreen";

export default function CreditsRoute() {
  return <CreditsScreen />;
}
