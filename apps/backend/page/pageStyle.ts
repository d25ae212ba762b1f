import { type Colors, darkColors, lightColors } from "@lednacek/brand/colors";

function variables(colors: Colors): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(" ");
}

/** Pages use plain elements, and the classes `card`, `muted`, `error`, `button`, `secondary` and `danger`. */
export const pageStyle = `
:root { color-scheme: light dark; ${variables(lightColors)} }
@media (prefers-color-scheme: dark) { :root { ${variables(darkColors)} } }
@font-face { font-family: Figtree; font-weight: 400; font-display: swap; src: url(/page/regular.ttf); }
@font-face { font-family: Figtree; font-weight: 700; font-display: swap; src: url(/page/bold.ttf); }
* { box-sizing: border-box; }
body {
  max-width: 36rem; margin: 0 auto; padding: 32px 16px 48px; overflow-wrap: anywhere;
  background: var(--background); color: var(--ink); font: 16px/1.5 Figtree, system-ui, sans-serif;
}
header { display: flex; align-items: center; gap: 12px; font-size: 20px; font-weight: 700; }
header img { border-radius: 12px; }
h1 { margin: 32px 0 12px; font-size: 30px; line-height: 1.2; }
h2 { margin: 24px 0 8px; font-size: 20px; line-height: 1.3; }
ul, ol { padding-left: 20px; }
li { margin: 4px 0; }
a { color: var(--brand); }
nav { display: flex; flex-wrap: wrap; column-gap: 24px; margin-top: 24px; }
nav a { padding: 12px 0; }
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
.secondary, .danger { background: var(--surface); color: var(--ink); border-color: var(--fieldLine); }
.danger, .error { color: var(--danger); }
.muted { color: var(--muted); }
.card { margin: 16px 0; padding: 16px; background: var(--surface); border: 1px solid var(--line); border-radius: 16px; }
.card > :first-child { margin-top: 0; }
.card > :last-child { margin-bottom: 0; }
`;
