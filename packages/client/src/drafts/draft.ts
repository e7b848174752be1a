import type { Tables } from "@taptrail/core/documents/document";
import type { UndoStep } from "@taptrail/core/edits/invert";
import type { Scope } from "@taptrail/protocol/changes";
import type { Edit } from "@taptrail/protocol/edits";
import { isRefusal, type ApiError } from "@taptrail/protocol/errors";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { SyncClient } from "../sync-client";
import type { DraftField, DraftStatus } from "./draft-store";

const AUTOSAVE_DELAY_MS = 1000;

/** What a draft edits. Its functions may depend only on their arguments and on `key`. */
export interface DraftSource<Values extends object> {
  /** Names the stored draft, such as `screen/<id>/name`. Values of a new shape need a new key. */
  key: string;
  scope: Scope;
  /** True saves each field by itself on a pause and on closing. False waits for `save`. */
  isAutosaved: boolean;
  /** The saved values, which must survive a JSON round trip. */
  selectValues(tables: Tables): Values;
  /** Throws an `invalid` ApiError to refuse `changes`. */
  buildEdits(changes: Partial<Values>, base: { values: Values; tables: Tables }): Edit[];
}

export interface DraftState<Values> {
  /** The saved values, overlaid with the typed ones. */
  values: Values;
  /** What someone else has saved to a field since it was typed in. */
  remoteValues: Partial<Values>;
  /** Refusals by field name. */
  errors: Record<string, string | undefined>;
  isDirty: boolean;
}

/** A saved field stays until editing ends, so that trimming does not change the text being typed. */
interface TypedField extends DraftField {
  isSaved: boolean;
  error?: string;
}

function parseValues<Values>(
  fields: readonly DraftField[],
  getJson: (field: DraftField) => string,
): Partial<Values> {
  const entries = fields.map((field) => [field.name, JSON.parse(getJson(field))]);
  return Object.fromEntries(entries);
}

/** Values being typed over a document. Only changed fields are sent, with the version first seen. */
export class Draft<Values extends object> {
  readonly state: StoreApi<DraftState<Values>>;
  private readonly client: SyncClient;
  private readonly source: DraftSource<Values>;
  private readonly fields = new Map<string, TypedField>();
  private baseVersion = 0;
  /** The saves of one visit to a field make one undo step. */
  private undoStep: UndoStep | undefined;
  private autosaveTimer: ReturnType<typeof setTimeout> | undefined;
  private isOpen = false;

  constructor(client: SyncClient, source: DraftSource<Values>) {
    this.client = client;
    this.source = source;
    for (const field of client.drafts.readFields(source.key))
      this.fields.set(field.name, { ...field, isSaved: false });
    this.state = createStore(() => this.computeState());
    this.beginEditing();
  }

  /** Follows the document until the returned function is called. Unsaved fields stay stored. */
  open(): () => void {
    const unsubscribe = this.client.views.subscribe(() => this.publishState());
    this.isOpen = true;
    if (this.source.isAutosaved) this.finishEditing();
    return () => {
      unsubscribe();
      this.isOpen = false;
      if (this.source.isAutosaved) this.finishEditing();
    };
  }

  /** Marks the current document as seen. A later write by someone else counts as a conflict. */
  beginEditing(): void {
    const { scope, version, tables } = this.client.views.getEditableView(this.source.scope);
    // A project that is only listed has no document version, but its row has the same number.
    this.baseVersion = tables.project.get(scope.id)?.version ?? version;
  }

  setValues(values: Partial<Values>): void {
    for (const [name, value] of Object.entries(values)) {
      const baseJson = this.getSavedJson(name);
      const { baseVersion } = this;
      const field = this.fields.get(name) ?? { name, valueJson: baseJson, baseJson, baseVersion };
      const valueJson = JSON.stringify(value);
      if (valueJson === field.valueJson) continue;
      const isSaved = valueJson === field.baseJson;
      this.fields.set(name, { ...field, valueJson, isSaved, error: undefined });
    }
    clearTimeout(this.autosaveTimer);
    if (this.source.isAutosaved)
      this.autosaveTimer = setTimeout(() => this.save(), AUTOSAVE_DELAY_MS);
    this.storeFields();
  }

  /** Queues the unsaved fields. Returns the first refusal, whose fields stay unsaved. */
  save(): ApiError | undefined {
    clearTimeout(this.autosaveTimer);
    const fields = this.listUnsavedFields();
    const batches = this.source.isAutosaved ? fields.map((field) => [field]) : [fields];
    const refusals = batches.map((batch) => this.saveFields(batch));
    this.storeFields();
    return refusals.find(Boolean);
  }

  /** Saves, and lets each saved field show the document's value again. */
  finishEditing(): ApiError | undefined {
    const refusal = this.save();
    this.undoStep = undefined;
    const savedFields = [...this.fields.values()].filter((field) => field.isSaved);
    for (const { name } of savedFields) this.fields.delete(name);
    this.publishState();
    return refusal;
  }

  /** Drops what was typed in `names`, by default in every field. */
  discardFields(names: readonly string[] = [...this.fields.keys()]): void {
    for (const name of names) this.fields.delete(name);
    this.undoStep = undefined;
    this.beginEditing();
    this.storeFields();
  }

  /** Discards every field, and undoes what pauses have saved since editing began. */
  cancelEditing(): void {
    if (this.undoStep) this.client.history.undo(this.source.scope, this.undoStep);
    this.discardFields();
  }

  /** The saved values, with each typed field as it was when typing began. */
  getBaseValues(): Values {
    const baseValues = parseValues<Values>([...this.fields.values()], (field) => field.baseJson);
    return { ...this.source.selectValues(this.getTables()), ...baseValues };
  }

  private getTables(): Tables {
    return this.client.views.getEditableView(this.source.scope).tables;
  }

  private getSavedJson(name: string): string {
    const savedValues = new Map(Object.entries(this.source.selectValues(this.getTables())));
    return JSON.stringify(savedValues.get(name) ?? null);
  }

  private listUnsavedFields(): TypedField[] {
    return [...this.fields.values()].filter((field) => !field.isSaved);
  }

  private buildEdits(fields: TypedField[]): Edit[] {
    const tables = this.getTables();
    const baseValues = parseValues<Values>(fields, (field) => field.baseJson);
    const values = { ...this.source.selectValues(tables), ...baseValues };
    const version = Math.min(this.baseVersion, ...fields.map((field) => field.baseVersion));
    return this.source
      .buildEdits(
        parseValues(fields, (field) => field.valueJson),
        { values, tables },
      )
      .filter((edit) => edit.op !== "update" || Object.keys(edit.payload).length > 0)
      .map((edit) => (edit.op === "update" ? { ...edit, version } : edit));
  }

  private saveFields(fields: TypedField[]): ApiError | undefined {
    try {
      const edits = this.buildEdits(fields);
      if (edits.length > 0)
        this.undoStep = this.client.history.applyEdits(this.source.scope, edits, this.undoStep);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      for (const field of fields) this.fields.set(field.name, { ...field, error: error.message });
      return error;
    }
    for (const field of fields) {
      const baseJson = this.getSavedJson(field.name);
      this.fields.set(field.name, { ...field, baseJson, isSaved: true, error: undefined });
    }
    return undefined;
  }

  private getStatus(): DraftStatus {
    const fields = this.listUnsavedFields();
    if (!this.isOpen || !this.source.isAutosaved || fields.length === 0) return "saved";
    return fields.some((field) => field.error) ? "refused" : "saving";
  }

  private storeFields(): void {
    const { drafts } = this.client;
    drafts.writeFields(this.source.key, this.listUnsavedFields(), this.source.scope.id);
    drafts.statuses.setState({ [this.source.key]: this.getStatus() });
    this.publishState();
  }

  private computeState(): DraftState<Values> {
    const fields = [...this.fields.values()];
    const overwrittenFields = fields.filter(
      ({ name, baseJson, valueJson }) => ![baseJson, valueJson].includes(this.getSavedJson(name)),
    );
    const typedValues = parseValues<Values>(fields, (field) => field.valueJson);
    return {
      values: { ...this.source.selectValues(this.getTables()), ...typedValues },
      remoteValues: parseValues(overwrittenFields, ({ name }) => this.getSavedJson(name)),
      errors: Object.fromEntries(fields.map(({ name, error }) => [name, error])),
      isDirty: fields.some((field) => !field.isSaved),
    };
  }

  private publishState(): void {
    const state = this.computeState();
    if (JSON.stringify(state) !== JSON.stringify(this.state.getState())) this.state.setState(state);
  }
}
