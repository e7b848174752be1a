export { ActivityPage } from "@/features/activity/activity-page";
export { MembersPage } from "@/features/members/members-page";
export { DeletedPage } from "@/features/projects/deleted-page";
export { DeleteDataPage } from "@/features/settings/delete-data-page";
export { SettingsPage } from "@/features/settings/settings-page";
