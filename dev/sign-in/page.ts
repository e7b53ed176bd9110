import type { ProviderPerson } from './people';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.4 system-ui, sans-serif; }
  body { margin: 0; background: light-dark(#f4f5f9, #14161f); color: light-dark(#171a26, #f1f2f8); }
  main { max-width: 380px; margin: 0 auto; padding: 56px 20px; }
  h1 { margin: 4px 0 24px; font-size: 24px; }
  p, small { margin: 0; font-size: 14px; color: light-dark(#565b70, #aab0c6); }
  form { display: grid; gap: 12px; }
  button { min-height: 48px; border: 0; border-radius: 10px; background: none; color: inherit; font: inherit; cursor: pointer; }
  button:hover { outline: 2px solid #5663e0; }
  button[name] { display: flex; align-items: center; gap: 12px; padding: 14px; text-align: left; background: light-dark(#fff, #222533); }
  button span { flex: 1; display: grid; overflow-wrap: anywhere; }
  button i { display: grid; place-items: center; flex: 0 0 40px; height: 40px; border-radius: 50%; background: #4450c8; color: #fff; font-style: normal; }
`;

function escaped(text: string): string {
  return text.replace(/[&<>"']/g, mark => `&#${mark.charCodeAt(0)};`);
}

function page(title: string, content: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>${STYLE}</style>
<main><p>Local OpenID provider</p><h1>${title}</h1>${content}</main>
</html>`;
}

function choice(person: ProviderPerson): string {
  const { subject, firstName, lastName, email, hint } = person;
  return `<button name="subject" value="${escaped(subject)}">
  <i aria-hidden="true">${escaped(firstName.charAt(0) + lastName.charAt(0))}</i>
  <span><b>${escaped(`${firstName} ${lastName}`)}</b> <small>${escaped(email)}</small></span>
  <small>${escaped(hint)}</small>
</button>`;
}

export function choicePage(people: readonly ProviderPerson[]): string {
  return page(
    'Choose an account',
    `<form method="post">${people.map(choice).join('')}<button>Deny access</button></form>`,
  );
}

export function errorPage(description: string): string {
  return page('Sign-in failed', `<p>${escaped(description)}</p>`);
}
