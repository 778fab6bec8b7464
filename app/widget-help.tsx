export { WidgetHelpScreen as default } from "@/src/features/widget/screens/WidgetHelpScreen";
