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

export function getInvitationHref(joinCode: string): string {
  return `/join/${joinCode}`;
}
