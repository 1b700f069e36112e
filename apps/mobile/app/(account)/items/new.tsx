export { NewGearItemScreen as default } from "@/gear/NewGearItemScreen";
