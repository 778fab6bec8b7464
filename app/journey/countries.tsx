export { CountriesScreen as default } from "@/src/features/journey/screens/CountriesScreen";
