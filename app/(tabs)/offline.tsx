export { OfflineScreen as default } from "@/src/features/offline/screens/OfflineScreen";
