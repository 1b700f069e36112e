export { MappingScreen as default } from "@/csv/screens/MappingScreen";
