export function CaseFormScreen() {
  return null;
}
