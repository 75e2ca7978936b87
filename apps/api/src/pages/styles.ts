// Sent inside each page, so that it paints in one round trip on a hall's Wi-Fi. For the same reason
// no font is fetched: Inter is used where it is installed, and the phone's own face elsewhere.
export const STYLES = `
:root {
  color-scheme: light dark;
  --backdrop: #e8f0ee; --background: #fff; --surface: #f4f8f7; --line: #dce7e4;
  --text: #0a1618; --muted: #526264; --accent: #0f6b62; --tint: #dfeeea; --button: #0b4f4a;
}
@media (prefers-color-scheme: dark) {
  :root {
    --backdrop: #050d0e; --background: #0a1618; --surface: #132226; --line: #24393d;
    --text: #fff; --muted: #a3b3b4; --accent: #7fd1c1; --tint: #1c3437; --button: #14796f;
  }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  display: flex; flex-direction: column; min-height: 100dvh;
  background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.5 Inter, -apple-system, BlinkMacSystemFont, Roboto, 'Segoe UI', Arial, sans-serif;
  -webkit-text-size-adjust: 100%;
}
a { color: inherit; text-decoration: none; -webkit-tap-highlight-color: transparent; }
a:active { opacity: .7; }
a:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
ul { list-style: none; }
img, svg { display: block; flex: none; }
h1 { font-size: 1.75rem; line-height: 1.2; letter-spacing: -.02em; }
h2 { font-size: 1.375rem; line-height: 1.3; letter-spacing: -.01em; }
h3 { font-size: 1.125rem; line-height: 1.35; }
main { flex: 1; width: 100%; background: var(--background); }

.cover { height: 168px; overflow: hidden; background: linear-gradient(120deg, #083b38, #0b4f4a 45%, #14796f); }
.cover svg { height: 100%; margin-left: auto; }
.content { display: grid; grid-template-columns: minmax(0, 1fr); gap: 24px; padding: 0 24px 32px; }
.emblem {
  position: relative; display: grid; place-items: center;
  width: 96px; height: 96px; margin: -48px 0 16px -4px;
  border: 4px solid var(--background); border-radius: 24px;
  background: var(--tint); color: var(--accent); font-size: 32px; font-weight: 700;
}
.emblem svg { width: 40px; height: 40px; }
.app-icon svg { width: 100%; height: 100%; }
.portrait { width: 144px; height: 144px; margin-top: -88px; border-radius: 50%; font-size: 48px; }
.logo {
  width: auto; min-width: 96px; max-width: 232px; padding: 12px; object-fit: contain;
  background-color: #fff; outline: 1px solid #dce7e4; outline-offset: -5px;
}
.job-title { margin-top: 6px; font-size: 1.125rem; line-height: 1.35; }
.company { margin-top: 2px; color: var(--accent); font-size: 1.125rem; font-weight: 600; line-height: 1.35; }
.prose { margin-top: 8px; color: var(--muted); }

.button {
  display: flex; align-items: center; justify-content: center; gap: 10px; min-height: 56px;
  padding: 12px 24px; border-radius: 16px; background: var(--button); color: #fff; font-weight: 600;
}
.rows { border: 1px solid var(--line); border-radius: 20px; background: var(--surface); }
.rows li + li { border-top: 1px solid var(--line); }
.rows a { display: flex; align-items: center; gap: 12px; padding: 14px 12px 14px 14px; border-radius: 20px; }
.rows a > svg { width: 18px; color: var(--muted); }
.row-icon { padding: 11px; border-radius: 12px; background: var(--tint); color: var(--accent); }
.row-text { display: grid; flex: 1; font-weight: 500; line-height: 1.35; }
.row-text small { color: var(--muted); font-size: .875rem; font-weight: 400; }

nav { display: flex; flex-wrap: wrap; margin-top: -12px; padding: 0 4px; border-radius: 16px; background: var(--tint); }
nav a {
  flex: auto; padding: 13px 0; color: var(--accent); font-size: .875rem; font-weight: 600; text-align: center;
}
section { display: grid; gap: 12px; padding-top: 8px; scroll-margin-top: 8px; }
.items { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, 280px), 1fr)); gap: 16px; }
.items li { overflow: hidden; border: 1px solid var(--line); border-radius: 20px; background: var(--surface); }
.items li:not(:has(img)) { grid-column: 1 / -1; }
.items img { width: 100%; height: auto; }
.items div { padding: 16px; }

.invite-code {
  padding: 16px; border: 1px dashed var(--accent); border-radius: 16px; background: var(--surface);
  font-size: 1.75rem; font-weight: 700; letter-spacing: .16em; text-align: center;
  -webkit-user-select: all; user-select: all;
}
footer {
  display: flex; align-items: center; justify-content: center; gap: 8px; padding: 0 24px 32px;
  color: var(--muted); font-size: .875rem;
}
footer svg { width: 24px; }
footer strong { color: var(--accent); }

@media (max-width: 359px) {
  .content { padding-inline: 16px; }
  nav a { font-size: .8125rem; }
}
@media (min-width: 560px) {
  body { align-items: center; gap: 24px; padding: 48px 24px 0; background: var(--backdrop); }
  main {
    flex: none; max-width: 440px; overflow: hidden; border-radius: 28px;
    box-shadow: 0 0 0 1px var(--line), 0 24px 48px -24px #0a161840;
  }
  main:has(section) { max-width: 760px; }
}
`;
