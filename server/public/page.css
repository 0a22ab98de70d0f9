@font-face {
  font-family: Outfit;
  font-weight: 600;
  font-display: swap;
  src: url('outfit-600.ttf');
}
@font-face {
  font-family: Manrope;
  font-weight: 500;
  font-display: swap;
  src: url('manrope-500.ttf');
}
@font-face {
  font-family: Manrope;
  font-weight: 800;
  font-display: swap;
  src: url('manrope-800.ttf');
}

:root {
  color-scheme: dark;
  --background: #080c16;
  --surface: #111828;
  --surface-raised: #1a2338;
  --border: rgb(255 255 255 / 8%);
  --border-strong: #66728c;
  --text-primary: #f5f7fa;
  --text-secondary: #b4bccb;
  --text-muted: #909aae;
  --on-accent: #07101a;
  --primary: #1fc7b5;
  --coral: #ff7a5c;
  --mustard: #edbe52;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 640px;
  margin: 0 auto;
  padding: 0 20px;
  background: var(--background);
  color: var(--text-primary);
  font:
    500 15px/23px Manrope,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  height: 68px;
}
header img {
  height: 32px;
}
main,
form,
.card {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
footer {
  margin-top: 32px;
  padding: 20px 0 32px;
  border-top: 1px solid var(--border);
}

h1,
h2 {
  font-family: Outfit, Manrope, system-ui, sans-serif;
  font-weight: 600;
}
h1 {
  font-size: 28px;
  line-height: 32px;
  letter-spacing: -0.5px;
}
h2 {
  margin-top: 8px;
  font-size: 18px;
  line-height: 24px;
}
hgroup {
  display: grid;
  gap: 6px;
}
p,
li {
  color: var(--text-secondary);
}
ul {
  padding-left: 20px;
}
a {
  color: inherit;
}
strong,
label {
  color: var(--text-primary);
  font-weight: 800;
}
label {
  display: grid;
  gap: 8px;
  font-size: 14px;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

input {
  min-height: 48px;
  width: 100%;
  padding: 0 14px;
  border: 1px solid var(--border-strong);
  border-radius: 14px;
  background: var(--surface);
  color: var(--text-primary);
  font:
    500 16px Manrope,
    system-ui,
    sans-serif;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 52px;
  padding: 8px 24px;
  border: 0;
  border-radius: 26px;
  background: var(--primary);
  color: var(--on-accent);
  font:
    800 16px/20px Manrope,
    system-ui,
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.8;
}
.button.secondary {
  background: var(--surface-raised);
  color: var(--text-primary);
}
.button.danger {
  background: var(--coral);
}

.hero {
  width: 100%;
  height: auto;
  max-height: 70vh;
  border-radius: 24px;
  background: var(--surface);
}
img.hero {
  max-height: 440px;
  object-fit: cover;
}

.illustration {
  width: 252px;
  height: 232px;
  margin: 16px auto 8px;
  border-radius: 24px;
}
.illustration ~ * {
  text-align: center;
}

.card,
.row {
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
.card {
  padding: 16px;
}
.card h2 {
  margin: 0 0 -12px;
}
form > label {
  margin-bottom: -10px;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 16px 10px 10px;
  text-decoration: none;
}
.row img {
  flex: none;
  width: 56px;
  height: 56px;
  border-radius: 12px;
  object-fit: cover;
}
.row div {
  display: grid;
  flex: 1;
}
.row > strong {
  white-space: nowrap;
}
.rows {
  display: grid;
  gap: 8px;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 0;
  list-style: none;
}
.chips li {
  padding: 6px 14px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
  color: var(--text-primary);
}

.chips .sold-out {
  border: 1px dashed var(--border-strong);
  background: none;
  color: var(--text-muted);
}

.overline {
  color: var(--coral);
  font-size: 13px;
  font-weight: 800;
  letter-spacing: 0.4px;
}
.price {
  color: var(--text-primary);
  font-size: 22px;
  font-weight: 800;
  line-height: 28px;
  letter-spacing: -0.5px;
}
.price s {
  margin-left: 6px;
  font-weight: 500;
  letter-spacing: 0;
}
.description {
  white-space: pre-line;
}
.muted,
s,
footer {
  color: var(--text-muted);
  font-size: 13px;
}
.error {
  color: var(--coral);
}
.warning {
  color: var(--mustard);
}
