interface Contents {
  mimeType: string;
  base64: string;
}

export function toDataUri({ mimeType, base64 }: Contents): string {
  return `data:${mimeType};base64,${base64}`;
}

export function fromDataUri(uri: string): Contents {
  return {
    mimeType: uri.slice('data:'.length, uri.indexOf(';')),
    base64: uri.slice(uri.indexOf(',') + 1),
  };
}
