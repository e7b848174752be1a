import { readFile } from "node:fs/promises";

// These read /proc, so they need Linux.

const CLOCK_TICKS_PER_SECOND = 100;

async function readStatusBytes(pid: number, field: string) {
  const status = await readFile(`/proc/${pid}/status`, "utf8");
  return new RegExp(`${field}:\\s*(\\d+)`).exec(status)[1] * 1024;
}

export function readResidentBytes(pid: number) {
  return readStatusBytes(pid, "VmRSS");
}

export function readPeakResidentBytes(pid: number) {
  return readStatusBytes(pid, "VmHWM");
}

export async function readCpuSeconds(pid: number) {
  const fieldsAfterName = (await readFile(`/proc/${pid}/stat`, "utf8")).split(") ")[1].split(" ");
  const [userTicks, systemTicks] = fieldsAfterName.slice(11, 13).map(Number);
  return (userTicks + systemTicks) / CLOCK_TICKS_PER_SECOND;
}
