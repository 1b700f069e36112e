export { ProductPickerScreen as default } from "@/catalog/search/ProductPickerScreen";
