export function pdf(size = 1000) {
  const bytes = Buffer.alloc(size, ' ');
  bytes.write('%PDF-1.7\n');
  return bytes;
}
