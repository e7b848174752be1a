export { DeleteDataPage as default } from "@/shell/loading/deferred-account-pages";
