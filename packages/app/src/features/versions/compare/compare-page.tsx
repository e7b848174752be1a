import { router, useLocalSearchParams } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { PendingVersionPage, VersionLoader } from "../version-loader";
import { useLatestUpdateId } from "../version-queries";
import { CompareView } from "./compare-view";

const TITLE = "Compare";

/** The update's toast cannot know the id of the version, which the server saves later. */
function LatestUpdateResolver(): ReactNode {
  const { data: versionId, error, refetch } = useLatestUpdateId();
  useEffect(() => {
    if (versionId) router.setParams({ from: versionId });
  }, [versionId]);
  return (
    <PendingVersionPage
      title={TITLE}
      isMissing={versionId === null}
      error={error}
      onRetry={refetch}
    />
  );
}

/** Compares the version `from` with the version `to`, or with now. */
export function ComparePage(): ReactNode {
  const { from, to } = useLocalSearchParams<{ from?: string; to?: string }>();
  if (!from) return <LatestUpdateResolver />;
  return (
    <VersionLoader title={TITLE} versionId={from}>
      {(base) =>
        to ? (
          <VersionLoader title={TITLE} versionId={to}>
            {(target) => <CompareView base={base} target={target} />}
          </VersionLoader>
        ) : (
          <CompareView base={base} target={null} />
        )
      }
    </VersionLoader>
  );
}
