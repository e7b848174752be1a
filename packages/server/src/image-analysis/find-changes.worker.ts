export { findChangedRegions as default } from "@taptrail/core/image-pairs/changed-regions";
