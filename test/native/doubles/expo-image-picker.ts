export { takePickerResult as launchImageLibraryAsync } from "../support/picked-files";

export const UIImagePickerPreferredAssetRepresentationMode = { Compatible: "compatible" };
