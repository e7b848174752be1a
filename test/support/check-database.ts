import { exitWithConnectionError, runStatement } from "../../dev/database";
import { ADMIN_DATABASE_URL } from "./throwaway-database";

await runStatement(ADMIN_DATABASE_URL, "select 1").catch((error) =>
  exitWithConnectionError(ADMIN_DATABASE_URL, error),
);
