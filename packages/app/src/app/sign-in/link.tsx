export { EmailLinkPage as default } from "@/features/sign-in/email-link-page";
