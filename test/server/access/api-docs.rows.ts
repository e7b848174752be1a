import { createImportForm, SHOP_API } from "../../support/api-files";
import { EDITORS, type AccessRow } from "./access-row";

export const rows: AccessRow[] = [
  {
    route: "POST /projects/:id/imports",
    allowed: EDITORS,
    buildRequest: ({ projectId }) => ({
      path: `/projects/${projectId}/imports`,
      body: createImportForm(SHOP_API),
    }),
  },
];
