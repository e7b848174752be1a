import { createAccountFeature } from "./account/feature";
import { createActivityFeature } from "./activity/feature";
import { createApiDocsFeature } from "./api-docs/feature";
import { createAuthFeature } from "./auth/feature";
import { createCommentsFeature } from "./comments/feature";
import { createContentFeature } from "./content/feature";
import { createExportFeature } from "./export/feature";
import { createHealthFeature } from "./health/feature";
import { createImageAnalysisFeature } from "./image-analysis/feature";
import { createMediaFeature } from "./media/feature";
import { createOrgsFeature } from "./orgs/feature";
import { createRetentionFeature } from "./retention/feature";
import { createSharingFeature } from "./sharing/feature";
import { createStorageFeature } from "./storage/feature";
import { createUsabilityFeature } from "./usability/feature";
import { createVersionsFeature } from "./versions/feature";
import type { Feature, ServerContext } from "./context";

type FeatureFactory = (context: ServerContext) => Feature | Promise<Feature>;

/** Routes are matched in this order. */
export const FEATURE_FACTORIES: FeatureFactory[] = [
  createAccountFeature,
  createActivityFeature,
  createApiDocsFeature,
  createAuthFeature,
  createCommentsFeature,
  createContentFeature,
  createExportFeature,
  createHealthFeature,
  createImageAnalysisFeature,
  createMediaFeature,
  createOrgsFeature,
  createRetentionFeature,
  createSharingFeature,
  createStorageFeature,
  createUsabilityFeature,
  createVersionsFeature,
];
