import { modelName } from "expo-device";

export const DEVICE_NAME: string | undefined = `Taptrail app on ${modelName ?? "a phone"}`;
