export async function fetchBlob(uri, options) {
  const response = await fetch(uri, options);
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status=${response.status}`);
  }
  return response.blob();
}
