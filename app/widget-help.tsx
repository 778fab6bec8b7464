import { WidgetHelpScreen } from "@/src/features/widget/screens/WidgetHelpScreen";

export default function WidgetHelpRoute() {
  return <WidgetHelpScreen />;
}
