export { ImportLayout as default } from "@/csv/screens/ImportLayout";
