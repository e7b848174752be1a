import type { ProjectView } from "@taptrail/core/documents/project-view";
import { normalizeScope, type PrototypeScope } from "@taptrail/core/play/prototype-scope";
import { DAY_MS, formatCount } from "@taptrail/core/text/format";
import {
  updateShareLinkRoute,
  type LinkOptions,
  type ShareLink,
} from "@taptrail/protocol/routes/sharing";
import { useEffect, type ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useProjectView } from "@/data/page-scope";
import { useVersion, useVersions } from "@/features/versions/version-queries";
import { Field } from "@/ui/controls/field";
import { FormField } from "@/ui/controls/form-field";
import { Select } from "@/ui/controls/select";
import { getErrorMessage } from "@/ui/error-message";
import { SheetActions } from "@/ui/overlays/sheet";
import { Notice, Skeleton } from "@/ui/states";
import { useNow } from "@/ui/use-now";
import { describeExpiry } from "./describe-link";
import { ScopeFields } from "./scope-fields";
import { useLinkMutation } from "./use-share-links";

const EXPIRY_DAY_COUNTS = [1, 7, 30, 90];

/** The empty string stands for null. */
interface FormValues {
  name: string;
  versionId: string;
  scope: PrototypeScope;
  /** A number of days from now, or the stored timestamp. */
  expiry: string;
}

interface ChoiceProps {
  value: string;
  onChange(value: string): void;
}

function VersionSelect({ value, onChange }: ChoiceProps): ReactNode {
  const { data: versions = [], hasNextPage, fetchNextPage } = useVersions();
  // A named version can be older than any number of automatic ones.
  useEffect(() => {
    if (hasNextPage) void fetchNextPage();
  }, [hasNextPage, fetchNextPage, versions.length]);
  const options = versions.flatMap(({ id, name }) => (name ? { value: id, label: name } : []));
  return (
    <Field
      label="Version"
      hint={options.length === 0 ? "Save a version in History to hold the link at it." : undefined}
    >
      <Select
        label="Version"
        options={[{ value: "", label: "Always the latest" }, ...options]}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

function ExpirySelect({
  expiresAt,
  ...props
}: ChoiceProps & Pick<ShareLink, "expiresAt">): ReactNode {
  const now = useNow();
  const options = [
    { value: "", label: "Never" },
    ...(expiresAt ? [{ value: expiresAt, label: describeExpiry(expiresAt, now) }] : []),
    ...EXPIRY_DAY_COUNTS.map((count) => ({
      value: String(count),
      label: `In ${formatCount(count, "day")}`,
    })),
  ];
  return (
    <Field label="Expiry">
      <Select label="Expiry" options={options} {...props} />
    </Field>
  );
}

/** Only the changed options, so that a colleague's change of another one stays. */
function buildChanges(values: FormValues, initial: FormValues, view: ProjectView): LinkOptions {
  const isChanged = (name: keyof FormValues): boolean =>
    JSON.stringify(values[name]) !== JSON.stringify(initial[name]);
  const getExpiresAt = (): string =>
    new Date(Date.now() + Number(values.expiry) * DAY_MS).toISOString();
  return {
    ...(isChanged("name") && { name: values.name.trim() || null }),
    ...(isChanged("expiry") && { expiresAt: values.expiry ? getExpiresAt() : null }),
    ...(isChanged("versionId") && { versionId: values.versionId || null }),
    ...((isChanged("scope") || isChanged("versionId")) && normalizeScope(view, values.scope)),
  };
}

interface LinkOptionsFormProps {
  /** As it was when the form opened. */
  link: ShareLink;
  isDisabled: boolean;
  onClose(): void;
}

export function LinkOptionsForm({ link, isDisabled, onClose }: LinkOptionsFormProps): ReactNode {
  const defaultValues: FormValues = {
    name: link.name ?? "",
    versionId: link.versionId ?? "",
    scope: { startScreenId: link.startScreenId, sectionIds: link.sectionIds },
    expiry: link.expiresAt ?? "",
  };
  const { control, handleSubmit } = useForm({ defaultValues });
  const version = useController({ control, name: "versionId" }).field;
  const scope = useController({ control, name: "scope" }).field;
  const expiry = useController({ control, name: "expiry" }).field;
  const liveView = useProjectView();
  const heldVersion = useVersion(version.value);
  const view = version.value ? heldVersion.data?.snapshot : liveView;
  const saving = useLinkMutation((backend, body: LinkOptions) =>
    backend.call(updateShareLinkRoute, { params: { id: link.id }, body }),
  );
  const error = saving.error ?? heldVersion.error;
  const submitForm = handleSubmit((values) => {
    const changes = view ? buildChanges(values, defaultValues, view) : {};
    if (Object.keys(changes).length > 0) saving.mutate(changes, { onSuccess: onClose });
    else onClose();
  });

  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder="Client review"
        hint="Visitors see it beside the project's name."
      />
      <VersionSelect value={version.value} onChange={version.onChange} />
      {view ? (
        <ScopeFields view={view} scope={scope.value} onChange={scope.onChange} />
      ) : (
        <Skeleton height={140} />
      )}
      <ExpirySelect expiresAt={link.expiresAt} value={expiry.value} onChange={expiry.onChange} />
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <SheetActions
        buttons={[
          { label: "Cancel", onPress: onClose },
          {
            label: "Save",
            variant: "primary",
            disabled: isDisabled || !view,
            isPending: saving.isPending,
            onPress: submitForm,
          },
        ]}
      />
    </>
  );
}
