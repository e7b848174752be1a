export { ShareSheet } from "@/features/share/share-sheet";
