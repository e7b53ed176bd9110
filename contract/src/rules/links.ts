/** An anchored pattern, because React Native's `URL` mistakes hosts. */
export function isWhatsAppLink(link: string): boolean {
  return /^https:\/\/(?:(?:chat|api|www)\.whatsapp\.com|whatsapp\.com|wa\.me)\/[!-~]+$/i.test(
    link,
  );
}
