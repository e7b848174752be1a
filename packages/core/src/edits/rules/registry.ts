import type { EntityName } from "@taptrail/protocol/entities/registry";
import { endpointRules, environmentRules, pinRules } from "./api-docs";
import type { EntityRules } from "./entity-rules";
import { folderRules } from "./folder";
import { hotspotRules } from "./hotspot";
import { projectRules } from "./project";
import { screenRules } from "./screen";
import { sectionRules } from "./section";
import { testRules } from "./test";

export const ENTITY_RULES: { [E in EntityName]: EntityRules<E> } = {
  folder: folderRules,
  project: projectRules,
  section: sectionRules,
  screen: screenRules,
  hotspot: hotspotRules,
  test: testRules,
  endpoint: endpointRules,
  pin: pinRules,
  environment: environmentRules,
};
