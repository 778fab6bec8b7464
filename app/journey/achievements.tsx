export { AchievementsScreen as default } from "@/src/features/journey/screens/AchievementsScreen";
