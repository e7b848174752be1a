export {
  ActivityPage,
  DeleteDataPage,
  DeletedPage,
  MembersPage,
  SettingsPage,
} from "./account-pages";
