export { BackupScreen as default } from "@/src/features/settings/screens/BackupScreen";
