import { hash } from 'node:crypto';
import { INVITATION_LINK, type Language } from '@callmark/contract';

// Mail programs make only web addresses tappable, so an invitation links to this
// page, which leads on to the app. The email and code are in the fragment, which
// only the page's own script reads.

const en = {
  title: 'Accept your invitation',
  lead: 'Open Callmark on this phone to choose your password.',
  open: 'Open Callmark',
  byHand:
    'If nothing opens, install Callmark on your phone, choose “Accept an invitation” and enter these:',
  email: 'Email',
  code: 'Code',
  incomplete:
    'This link is incomplete. Open Callmark, choose “Accept an invitation” and enter the code from your email.',
};

const es: typeof en = {
  title: 'Acepta tu invitación',
  lead: 'Abre Callmark en este teléfono para elegir tu contraseña.',
  open: 'Abrir Callmark',
  byHand:
    'Si no se abre nada, instala Callmark en tu teléfono, elige «Aceptar una invitación» e introduce estos datos:',
  email: 'Correo',
  code: 'Código',
  incomplete:
    'Este enlace está incompleto. Abre Callmark, elige «Aceptar una invitación» e introduce el código de tu correo.',
};

const PAGE_WORDING: Record<Language, typeof en> = { en, es };

const STYLE = `
:root { color-scheme: dark light; --page: #000; --card: #1c1c1c; --text: #fff; --muted: #a8a8a8; }
@media (prefers-color-scheme: light) { :root { --page: #fff; --card: #f6f6f6; --text: #000; --muted: #5f5f5f; } }
body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.45 system-ui, sans-serif; }
main { max-width: 22rem; margin: 0 auto; padding: 12vh 1.25rem 2rem; text-align: center; }
h1 { margin: 1rem 0 0.5rem; font-size: 1.6rem; line-height: 1.25; }
p, dt { margin: 0; color: var(--muted); }
a { display: block; margin: 2rem 0; padding: 0.9rem; border-radius: 2rem; background: #62c268; color: #06210a; font-weight: 600; text-decoration: none; }
a:active { opacity: 0.8; }
dl { margin: 1rem 0 0; padding: 1rem 1rem 0.25rem; border-radius: 12px; background: var(--card); text-align: left; }
dt { font-size: 0.875rem; }
dd { margin: 0 0 0.75rem; font-weight: 600; overflow-wrap: anywhere; -webkit-user-select: all; user-select: all; }
#code { font-size: 1.25rem; letter-spacing: 0.12em; }
`;

const SCRIPT = `
function show() {
  const given = new URLSearchParams(location.hash.slice(1));
  const fields = ['email', 'code'].map(name => [name, given.get(name)]);
  const complete = fields.every(([, value]) => value);
  for (const [name, value] of fields) {
    document.getElementById(name).textContent = value;
  }
  document.getElementById('open').href = '${INVITATION_LINK}?' + new URLSearchParams(fields);
  document.getElementById('complete').hidden = !complete;
  document.getElementById('incomplete').hidden = complete;
}
addEventListener('hashchange', show);
show();
`;

function allowed(source: string): string {
  return `'sha256-${hash('sha256', source, 'base64')}'`;
}

export const INVITATION_PAGE_POLICY = `default-src 'none'; img-src data:; style-src ${allowed(STYLE)}; script-src ${allowed(SCRIPT)}; frame-ancestors 'none'`;

export function invitationPage(language: Language): string {
  const wording = PAGE_WORDING[language];
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${wording.title} · Callmark</title>
<style>${STYLE}</style>
<main>
  <svg aria-hidden="true" width="72" height="72" viewBox="0 0 64 64" fill="none" stroke="#62c268" stroke-width="7" stroke-linecap="round" stroke-linejoin="round">
    <path d="M42.5 12.7A22 22 0 1 0 53.5 36.6M22.5 31.5L31 40L54 17"/>
  </svg>
  <h1>${wording.title}</h1>
  <p id="incomplete">${wording.incomplete}</p>
  <div id="complete" hidden>
    <p>${wording.lead}</p>
    <a id="open">${wording.open}</a>
    <p>${wording.byHand}</p>
    <dl><dt>${wording.email}</dt><dd id="email"></dd><dt>${wording.code}</dt><dd id="code"></dd></dl>
  </div>
</main>
<script>${SCRIPT}</script>
</html>`;
}
