function scene(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600" viewBox="0 0 300 400" font-family="sans-serif">
    <defs>
      <pattern id="bricks" width="28" height="20" patternUnits="userSpaceOnUse">
        <rect width="28" height="20" fill="#4a3a36"/>
        <path d="M1 1h26v8H1z" fill="#8a4f3d"/>
        <path d="M0 11h13v8H0zM15 11h13v8H15z" fill="#7a4537"/>
      </pattern>
      <radialGradient id="lamp" cx=".5" cy=".25" r=".85">
        <stop stop-color="#ffd596" stop-opacity=".45"/>
        <stop offset=".45" stop-color="#40281c" stop-opacity=".1"/>
        <stop offset="1" stop-color="#070a18" stop-opacity=".8"/>
      </radialGradient>
      <filter id="far"><feGaussianBlur stdDeviation="2.2"/></filter>
    </defs>
    ${content}
  </svg>`;
}

const DOORWAY = `
  <rect width="300" height="400" fill="url(#bricks)"/>
  <rect y="318" width="300" height="82" fill="#55565c"/>
  <path d="M0 346h300M0 380h300M70 318l-38 82M150 318v82M230 318l38 82" stroke="#43444a"/>
  <rect x="92" y="140" width="116" height="180" fill="#d9d0bf"/>
  <rect x="99" y="147" width="102" height="173" fill="#1f4a45"/>
  <path d="M108 160h33v56h-33zM159 160h33v56h-33z" fill="#f6d48d"/>
  <path d="M150 147v173M108 250h33v56h-33zM159 250h33v56h-33z" fill="none" stroke="#143430" stroke-width="2"/>
  <path d="M144 226v18M156 226v18" stroke="#d8b45e" stroke-width="3" stroke-linecap="round"/>
  <rect x="84" y="318" width="132" height="9" fill="#96938c"/>
  <rect x="92" y="111" width="116" height="22" rx="2" fill="#16181c"/>
  <text x="150" y="126" text-anchor="middle" font-size="10" font-weight="700" fill="#f4ecd9">STAFF ENTRANCE</text>
  <circle cx="150" cy="95" r="6" fill="#fff3cf"/>
  <path d="M134 95a16 13 0 0 1 32 0zM149 70h2v14h-2z" fill="#16181c"/>
  <rect x="34" y="176" width="40" height="54" fill="#efe8d8"/>
  <path d="M40 187h28M40 198h28M40 205h22M40 212h26M40 219h16" stroke="#6a665e" stroke-width="2"/>
  <g fill="#1b1d22" stroke="#a9adb5" stroke-width="2">
    <rect x="224" y="284" width="62" height="46" rx="3"/>
    <rect x="231" y="254" width="46" height="29" rx="3"/>
    <path d="M224 300h62M231 265h46"/>
  </g>
  <rect width="300" height="400" fill="url(#lamp)"/>`;

/** What the rear camera sees, as SVG. */
export const STAFF_ENTRANCE = scene(DOORWAY);

export interface Face {
  skin: string;
  shade: string;
  hair: string;
  /** With earrings. */
  bun?: boolean;
}

export function drawSelfie({ skin, shade, hair, bun }: Face): string {
  return scene(`
  <g filter="url(#far)" transform="translate(-12 -90) scale(1.45)">${DOORWAY}</g>
  <circle cx="150" cy="104" r="${bun ? 27 : 0}" fill="${hair}"/>
  <ellipse cx="150" cy="170" rx="58" ry="60" fill="${hair}"/>
  <path d="M24 400c2-84 40-112 100-124h52c60 12 98 40 100 124z" fill="#17181d"/>
  <path d="M128 236h44v42l-22 28-22-28z" fill="${shade}"/>
  <path d="M127 268l23 38-22 10-15-36zM173 268l-23 38 22 10 15-36z" fill="#282a32"/>
  <path d="M116 286l30 78M184 286l-30 78" stroke="#62c268" stroke-width="6"/>
  <rect x="126" y="360" width="48" height="44" rx="4" fill="#f4f1ea"/>
  <text x="150" y="384" text-anchor="middle" font-size="11" font-weight="700" fill="#17181d">CREW</text>
  <g fill="${skin}">
    <circle cx="102" cy="196" r="9"/><circle cx="198" cy="196" r="9"/>
    <ellipse cx="150" cy="192" rx="48" ry="61"/>
  </g>
  <path d="M99 186c-4-78 106-78 102 0-10-26-30-38-51-42-21 4-41 16-51 42z" fill="${hair}"/>
  <g fill="none" stroke-linecap="round" stroke-width="2.5">
    <path d="M120 177q10-6 20-1M160 176q10-5 20 1" stroke="#1c1412"/>
    <path d="M143 210q7 5 14 0" stroke="${shade}"/>
    <circle cx="101" cy="211" r="${bun ? 6 : 0}" stroke="#e2bd62"/><circle cx="199" cy="211" r="${bun ? 6 : 0}" stroke="#e2bd62"/>
  </g>
  <g fill="#1c1412"><circle cx="131" cy="190" r="4.5"/><circle cx="169" cy="190" r="4.5"/></g>
  <path d="M133 223q17 5 34 0-17 22-34 0z" fill="#fff" stroke="#7d3a34" stroke-width="2.5" stroke-linejoin="round"/>`);
}

/** What the front camera sees, as SVG. */
export const SELFIE = drawSelfie({
  skin: '#a46a48',
  shade: '#8d583b',
  hair: '#1c1412',
  bun: true,
});
