export { TesterPage as default } from "@/features/tester/tester-page";
