export function CustomerFormScreen() {
  return null;
}
