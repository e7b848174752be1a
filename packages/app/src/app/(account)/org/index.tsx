export { OrgPickerPage as default } from "@/features/orgs/org-picker-page";
