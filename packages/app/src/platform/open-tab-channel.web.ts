import type { TabChannel, TabMessage } from "@taptrail/client/storage/tab-channel";

export function openTabChannel(name: string): TabChannel {
  const channel = new BroadcastChannel(name);
  return {
    // Plain http has no Web Locks. Two tabs may then send one op, which its receipt deduplicates.
    runExclusive: async (lockName, run) =>
      isSecureContext ? navigator.locks.request(`${name}/${lockName}`, run) : run(),
    broadcast: (message) => channel.postMessage(message),
    subscribe(listener) {
      const handleMessage = (event: MessageEvent<TabMessage>): void => listener(event.data);
      channel.addEventListener("message", handleMessage);
      return () => channel.removeEventListener("message", handleMessage);
    },
  };
}
