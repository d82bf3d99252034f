export function toDataUri(jpegBase64: string): string {
  return `data:image/jpeg;base64,${jpegBase64}`;
}
