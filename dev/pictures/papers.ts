export interface Receipt {
  seller: string;
  item: string;
  amount: string;
  date: string;
}

export interface Certificate {
  title: string;
  holder: string;
}

function escaped(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function onTable(width: number, height: number, paper: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width * 3}" height="${height * 3}" viewBox="0 0 ${width} ${height}">
    <rect width="100%" height="100%" fill="#7b5a3e"/>
    <path d="M0 60h400M0 150h400M0 240h400M0 330h400" stroke="#684a32" stroke-width="2"/>
    <g transform="rotate(-2 ${width / 2} ${height / 2})" text-anchor="middle" fill="#2a2a2e">${paper}</g>
  </svg>`;
}

/** A till receipt on a table, as SVG. */
export function drawReceipt({ seller, item, amount, date }: Receipt): string {
  const line = (y: number, label: string): string =>
    `<text x="66" y="${y}" text-anchor="start">${escaped(label)}</text>
     <text x="234" y="${y}" text-anchor="end">£${amount}</text>`;
  return onTable(
    300,
    400,
    `<path d="M50 30h200v334${'l-5 6-5-6'.repeat(20)}z" fill="#f8f6f0"/>
    <g font-family="monospace" font-size="10">
      <text x="150" y="72" font-size="14" font-weight="700">${escaped(seller.toUpperCase())}</text>
      <text x="150" y="92">London</text>
      <text x="150" y="108">${date}</text>
      <path d="M66 128h168M66 176h168" stroke="#2a2a2e" stroke-dasharray="3 3"/>
      ${line(156, item)}
      <g font-size="14" font-weight="700">${line(204, 'TOTAL')}</g>
      ${line(226, 'Contactless')}
      <path d="M80 282h140" stroke="#2a2a2e" stroke-width="36" stroke-dasharray="2 2 4 1 1 3 3 2 1 1 2"/>
      <text x="150" y="332">Thank you</text>
    </g>`,
  );
}

/** A certificate on a table, as SVG. */
export function drawCertificate({ title, holder }: Certificate): string {
  return onTable(
    400,
    300,
    `<rect x="30" y="30" width="340" height="240" fill="#faf7ee"/>
    <rect x="42" y="42" width="316" height="216" fill="none" stroke="#27507a" stroke-width="2"/>
    <g font-family="serif" font-size="11">
      <text x="200" y="80" letter-spacing="4" fill="#27507a">SPECIMEN</text>
      <text x="200" y="116" font-size="16" font-weight="700">${escaped(title)}</text>
      <text x="200" y="144">issued to</text>
      <text x="200" y="172" font-size="19" font-style="italic">${escaped(holder)}</text>
    </g>
    <path d="M76 226q10-26 16-6t14-4 14 2 26-6M70 234h90" fill="none" stroke="#2a2a2e"/>
    <circle cx="306" cy="218" r="20" fill="#c9a145" stroke="#c9a145" stroke-width="6" stroke-dasharray="3 2"/>`,
  );
}

/** A car's trip meter, as SVG. */
export function drawOdometer(miles: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">
    <rect width="100%" height="100%" fill="#15171a"/>
    <g fill="none" stroke="#dfe3e8">
      <path d="M70 200a130 130 0 0 1 260 0" stroke-width="12" stroke-dasharray="2 18.3"/>
      <path d="M200 190 92 182" stroke="#e5533d" stroke-width="4" stroke-linecap="round"/>
    </g>
    <circle cx="200" cy="190" r="12" fill="#3a3f46"/>
    <rect x="110" y="222" width="180" height="40" rx="5" fill="#b9c7a8"/>
    <text x="200" y="249" text-anchor="middle" font-family="monospace" font-size="20" fill="#1d2418">TRIP ${miles} mi</text>
  </svg>`;
}
