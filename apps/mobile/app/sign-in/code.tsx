export { SignInCodeScreen as default } from "@/auth/SignInCodeScreen";
