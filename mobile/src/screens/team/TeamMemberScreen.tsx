export function TeamMemberScreen() {
  return null;
}
