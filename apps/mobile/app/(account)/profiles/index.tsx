export { ProfilesScreen as default } from "@/profiles/ProfilesScreen";
