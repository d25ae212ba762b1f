import { type Colors, darkColors, lightColors } from "@lednacek/brand/colors";

function variables(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(" ");
}

/** Pages use plain elements, and the classes `card`, `note`, `success`, `muted`, `error`, `button`, `secondary` and `danger`. */
export const pageStyle = `
:root { color-scheme: light dark; ${variables(lightColors)} }
@media (prefers-color-scheme: dark) { :root { ${variables(darkColors)} } }
@font-face { font-family: Figtree; font-weight: 400; font-display: swap; src: url(/page/regular.ttf); }
@font-face { font-family: Figtree; font-weight: 700; font-display: swap; src: url(/page/bold.ttf); }
* { box-sizing: border-box; }
body {
  display: flex; flex-direction: column; min-height: 100svh;
  max-width: 36rem; margin: 0 auto; padding: 32px 16px 16px; overflow-wrap: anywhere;
  background: var(--background); color: var(--ink); font: 16px/1.5 Figtree, system-ui, sans-serif;
}
header { display: flex; align-items: center; gap: 12px; font-size: 20px; font-weight: 700; }
header img { border-radius: 12px; }
h1 { margin: 32px 0 12px; font-size: 30px; line-height: 1.2; text-wrap: balance; }
h2 { margin: 24px 0 8px; font-size: 20px; line-height: 1.3; }
ul, ol { padding-left: 20px; }
li { margin: 8px 0; }
li::marker { color: var(--brand); font-weight: 700; }
a { color: var(--brand); }
main { flex: 1; padding-bottom: 24px; }
footer { display: grid; grid-template-columns: 1fr 1fr; padding-top: 8px; border-top: 1px solid var(--line); }
footer a { padding: 14px 0; color: var(--muted); font-size: 14px; }
small { display: block; color: var(--muted); font-size: 14px; }
label { display: block; margin: 16px 0 4px; font-size: 14px; font-weight: 700; }
input {
  width: 100%; min-height: 52px; padding: 0 12px; font: inherit; color: inherit;
  background: var(--surface); border: 1px solid var(--fieldLine); border-radius: 12px;
}
button, .button {
  display: block; width: 100%; margin-top: 12px; padding: 13px 16px; cursor: pointer;
  font: inherit; font-weight: 700; text-align: center; text-decoration: none;
  background: var(--brand); color: var(--onBrand); border: 1px solid transparent; border-radius: 12px;
}
button:active, .button:active { opacity: 0.7; }
.secondary, .danger { background: var(--surface); color: var(--ink); border-color: var(--fieldLine); }
.danger, .error { color: var(--danger); }
.danger, input[aria-invalid="true"] { border-color: var(--danger); }
.error { margin: 6px 0 0; font-size: 14px; }
.muted { color: var(--muted); }
.card { margin: 16px 0; padding: 16px; background: var(--surface); border: 1px solid var(--line); border-radius: 16px; }
.note { margin: 16px 0; padding: 16px; background: var(--brandSoft); border-radius: 16px; }
.success { background: var(--successSoft); color: var(--success); }
.card > :first-child { margin-top: 0; }
.card > :last-child { margin-bottom: 0; }
`;
