export { HomeRedirect as default } from "@/features/orgs/home-redirect";
