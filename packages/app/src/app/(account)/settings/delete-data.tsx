export { DeleteDataPage as default } from "@/features/settings/delete-data-page";
