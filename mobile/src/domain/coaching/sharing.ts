import type { CoachLink } from '@baseline/contract/links';
import type { SharedKind } from '@baseline/contract/shared-items';

export const SHARED_KINDS: SharedKind[] = ['session', 'summary'];

/** What the server calls each kind's switch. */
export const SWITCH_FIELDS = {
  session: 'shareSessions',
  summary: 'shareSummaries',
} as const satisfies Record<SharedKind, keyof CoachLink>;

/** `left` lasts until the server has heard of it. `ended` means that the server told the phone. */
export type LinkStatus = 'active' | 'left' | 'ended';

export interface Coach extends CoachLink {
  status: LinkStatus;
}

export interface SwitchId {
  coachId: string;
  kind: SharedKind;
}

export interface SwitchChoice extends SwitchId {
  isOn: boolean;
}

export interface ItemId extends SwitchId {
  /** A workout's id, or a summary's date. */
  key: string;
}
