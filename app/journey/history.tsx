export { HistoryScreen as default } from "@/src/features/journey/screens/HistoryScreen";
