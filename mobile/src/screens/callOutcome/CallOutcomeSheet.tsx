export function CallOutcomeSheet() {
  return null;
}
