export { AccountLayout as default } from "@/shell/account-layout";
