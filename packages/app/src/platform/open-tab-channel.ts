import { SINGLE_TAB_CHANNEL, type TabChannel } from "@taptrail/client/storage/tab-channel";

export function openTabChannel(_name: string): TabChannel {
  return SINGLE_TAB_CHANNEL;
}
