export { JourneyScreen as default } from "@/src/features/journey/screens/JourneyScreen";
