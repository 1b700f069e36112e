export { ImportScreen as default } from "@/csv/screens/ImportScreen";
