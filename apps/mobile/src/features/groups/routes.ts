import { getWebAppOrigin } from '@/platform/web-app-origin';

export function getGroupHref(groupId: string): string {
  return `/groups/${groupId}`;
}

export function getGroupSettingsHref(groupId: string): string {
  return `/groups/${groupId}/settings`;
}

export function getProjectorHref(groupId: string): string {
  return `/groups/${groupId}/projector`;
}

export function getMemberHref(groupId: string, memberId: string): string {
  return `/groups/${groupId}/members/${memberId}`;
}

export function getGuideHref(questId: number): string {
  return `/guides/${questId}`;
}

/** Absolute, because other devices open it. */
export function getInvitationUrl(joinCode: string): string {
  return `${getWebAppOrigin()}/join/${joinCode}`;
}
