export { SocialReturnPage as default } from "@/features/sign-in/social-return-page";
