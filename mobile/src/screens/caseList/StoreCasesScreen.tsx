export function StoreCasesScreen() {
  return null;
}
