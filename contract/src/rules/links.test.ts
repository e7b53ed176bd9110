import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SEEDED } from '../../test/zones';
import { isWhatsAppLink } from './links';

it.each([
  'https://chat.whatsapp.com/AbC123',
  'https://chat.whatsapp.com/AbC123?mode=r_t',
  'Https://Chat.WhatsApp.com/AbC123',
  'https://wa.me/447700900123',
  'https://whatsapp.com/channel/AbC123',
])('takes %s', link => {
  expect(isWhatsAppLink(link)).toBe(true);
});

it.each([
  'http://chat.whatsapp.com/AbC123',
  'whatsapp://chat?code=AbC123',
  'https://chat.whatsapp.com/',
  'https://chat.whatsapp.com.example.test/AbC123',
  'https://chat.whatsapp.com@example.test/AbC123',
  'https://example.test/https://chat.whatsapp.com/AbC123',
  'https://chatxwhatsapp.com/AbC123',
  'https://chat.whatſapp.com/AbC123',
  'https://wa.me/1\nhttps://example.test',
])('refuses %j', link => {
  expect(isWhatsAppLink(link)).toBe(false);
});

it("takes nothing that a browser would send to another's host", () => {
  const piece = fc.constantFrom(
    'wa.me',
    'example.test',
    '/',
    '\\',
    '@',
    '.',
    ':',
    '#',
    '?',
  );
  const anyTaken = fc
    .array(piece, { maxLength: 6 })
    .map(pieces => `https://${pieces.join('')}`)
    .filter(isWhatsAppLink);
  fc.assert(
    fc.property(anyTaken, link => {
      expect(new URL(link).origin).toBe('https://wa.me');
    }),
    SEEDED,
  );
});
