export { PageStack as default } from "@/shell/page-stack";
