const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; background: Canvas }
  body { margin: 0; min-height: 100vh; display: grid; place-items: center }
  form { display: grid; gap: 12px; box-sizing: border-box; width: min(100vw, 400px); padding: 24px }
  h1, p { margin: 0 }
  h1 { font-size: 24px }
  input, button { box-sizing: border-box; width: 100%; min-height: 48px; padding: 0 12px; font: inherit }
  button:first-of-type { border: 0; color: white; background: #0b6b57 }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function renderLoginPage(email: string): string {
  return `<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>Demo identity provider</title>
      <link rel="icon" href="data:,">
      <style>${STYLE}</style>
      <form method="post">
        <h1>Demo identity provider</h1>
        <p>Any email signs in without a password. One that starts with <code>unverified@</code> is not verified.</p>
        <label>Email <input name="email" type="email" value="${escapeHtml(email)}" required></label>
        <button>Sign in</button>
        <button name="cancel" value="true" formnovalidate>Cancel</button>
      </form>
    </html>`;
}
