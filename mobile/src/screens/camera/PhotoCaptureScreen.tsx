export function PhotoCaptureScreen() {
  return null;
}
