export { SharedImagesPage as default } from "@/features/share-in/shared-images-page";
