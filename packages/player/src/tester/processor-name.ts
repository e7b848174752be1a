export const PROCESSOR_NAME = "capture";
