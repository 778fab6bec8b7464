import { BackupScreen } from "@/src/features/settings/screens/BackupScreen";

export default function BackupRoute() {
  return <BackupScreen />;
}
