/** An anchored pattern, because React Native's `URL` mistakes hosts. */
export function isWhatsAppLink(link: string): boolean {
  return /^https:\/\/(?:(?:chat|api|www)\.whatsapp\.com|whatsapp\.com|wa\.me)\/[!-~]+$/i.test(
    link,
  );
}

/** In "+44 (0)20…" the bracketed zero is for callers who leave the country code out. */
export function dialLink(phone: string): string {
  const dialled = phone.includes('+') ? phone.replace('(0)', '') : phone;
  return `tel:${dialled.replace(/[^\d+]/g, '')}`;
}
