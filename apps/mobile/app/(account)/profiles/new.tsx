export { NewProfileScreen as default } from "@/profiles/NewProfileScreen";
