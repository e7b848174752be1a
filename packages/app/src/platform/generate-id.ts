export { randomUUID as generateId } from "expo-crypto";
