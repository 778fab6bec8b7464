export { DayDetailScreen as default } from "@/src/features/journey/screens/DayDetailScreen";
