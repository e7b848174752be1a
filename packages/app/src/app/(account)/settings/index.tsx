export { SettingsPage as default } from "@/shell/loading/deferred-account-pages";
