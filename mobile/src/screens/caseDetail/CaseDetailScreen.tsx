export function CaseDetailScreen() {
  return null;
}
