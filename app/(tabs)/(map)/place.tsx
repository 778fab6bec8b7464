export { PlaceScreen as default } from "@/src/features/place/screens/PlaceScreen";
