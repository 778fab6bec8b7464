import { PRIVACY } from "@/src/features/paywall/constants/legalDocuments";
import { LegalScreen } from "@/src/features/paywall/screens/LegalScreen";

export default function PrivacyRoute() {
  return <LegalScreen legalDocument={PRIVACY} />;
}
