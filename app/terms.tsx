import { TERMS } from "@/src/features/paywall/constants/legalDocuments";
import { LegalScreen } from "@/src/features/paywall/screens/LegalScreen";

export default function TermsRoute() {
  return <LegalScreen legalDocument={TERMS} />;
}
