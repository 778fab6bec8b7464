import { AchievementTickets } from "@/src/features/journey/components/AchievementTickets";
import { FogLiftedStat } from "@/src/features/journey/components/FogLiftedStat";
import { NavigationScreen } from "@/src/features/navigation/screens/NavigationScreen";

export default function NavigationRoute() {
  return (
    <NavigationScreen
      renderArrivalStat={({ startedAt }) => <FogLiftedStat startedAt={startedAt} />}
      renderArrivalDetails={({ startedAt }) => <AchievementTickets startedAt={startedAt} />}
    />
  );
}
