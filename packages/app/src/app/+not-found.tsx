export { NotFoundPage as default } from "@/layout/fallback-pages";
