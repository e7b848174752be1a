export interface UploadForm {
  form: FormData;
  /** Deletes the temporary file behind `form`. */
  dispose?(): void;
}
