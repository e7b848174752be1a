export { PageStack as default } from "@/features/shell/page-stack";
