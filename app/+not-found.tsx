export { NotFoundScreen as default } from "@/src/features/startup/screens/NotFoundScreen";
