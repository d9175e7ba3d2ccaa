export function MyCasesScreen() {
  return null;
}
