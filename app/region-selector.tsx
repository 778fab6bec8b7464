export { RegionSelectorScreen as default } from "@/src/features/offline/screens/RegionSelectorScreen";
