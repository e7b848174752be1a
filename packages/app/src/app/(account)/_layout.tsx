export { AccountLayout as default } from "@/features/shell/account-layout";
