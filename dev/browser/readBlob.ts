/** In the browser, the URI of every local file is an object URL. */
export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
