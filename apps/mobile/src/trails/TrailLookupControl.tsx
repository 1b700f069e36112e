import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { hasErrorCode } from "@/api/apiClient";
import { getErrorMessage } from "@/api/errorMessage";
import type { Trip } from "@/api/schema.generated";
import { fetchTrail, type TrailQuery } from "@/api/trailsApi";
import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/Notice";
import { useAppDispatch } from "@/store/hooks";
import { useAccount } from "@/sync/AccountProvider";
import { TrailLookupSummary } from "./TrailLookupSummary";
import { applyTrailLookup, buildTrailQuery } from "./trailLookup";

/** The lookup button and the outcome of its last request. */
export function TrailLookupControl({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const query = buildTrailQuery(trip);
  if (!query) return <EditTrailButton tripId={trip.id} label={t("trails.chooseTrail")} />;
  // The key discards the outcome of a lookup for another trail name or other dates.
  return <LookupButton key={JSON.stringify(query)} tripId={trip.id} query={query} />;
}

function LookupButton({ tripId, query }: { tripId: string; query: TrailQuery }): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const dispatch = useAppDispatch();
  const lookup = useMutation({
    mutationFn: async () => dispatch(applyTrailLookup(tripId, query, await fetchTrail(api, query))),
  });

  if (hasErrorCode(lookup.error, "not_found")) {
    return (
      <>
        <Notice icon="map-marker-question-outline" message={t("trails.notFound")} />
        <EditTrailButton tripId={tripId} label={t("trails.enterDetails")} />
      </>
    );
  }

  return (
    <>
      {lookup.data && <TrailLookupSummary {...lookup.data} />}
      {lookup.error && <LookupErrorNotice error={lookup.error} />}
      <Button
        variant="secondary"
        icon="map-search-outline"
        label={t("trails.lookUp")}
        isBusy={lookup.isPending}
        onPress={() => lookup.mutate()}
      />
    </>
  );
}

function LookupErrorNotice({ error }: { error: Error }): ReactNode {
  const { t } = useTranslation();
  return hasErrorCode(error, "unreachable") ? (
    <Notice icon="cloud-off-outline" message={t("trails.offline")} />
  ) : (
    <Notice color="danger" message={getErrorMessage(error)} />
  );
}

function EditTrailButton({ tripId, label }: { tripId: string; label: string }): ReactNode {
  return (
    <Button
      variant="secondary"
      icon="pencil-outline"
      label={label}
      onPress={() => router.push(`/trips/${tripId}/edit?focus=trailName`)}
    />
  );
}
