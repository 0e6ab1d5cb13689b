:root {
  color-scheme: light dark;
  --background: light-dark(#f7f5f0, #0b1114);
  --surface: light-dark(#ffffff, #151e23);
  --border: light-dark(#ddd8cc, #26343b);
  --text-primary: light-dark(#172126, #e8eff1);
  --text-secondary: light-dark(#55656d, #9db0b8);
  --primary: light-dark(#8a5a00, #f2b84b);
  --on-primary: light-dark(#ffffff, #1b1300);
  --success: light-dark(#14734a, #5ad19a);
  --error: light-dark(#b3261e, #ff8a80);
}
* {
  box-sizing: border-box;
  margin: 0;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
body {
  max-width: 1400px;
  margin: auto;
  padding: clamp(16px, 3vw, 40px);
  background: var(--background);
  color: var(--text-primary);
  font:
    15px / 1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
h3 {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
}
h1 {
  font-size: 26px;
}
h2 {
  font-size: 19px;
}
h3 {
  min-height: 26px;
  font-size: 15px;
}
main {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 24px;
  margin-top: 24px;
}
section {
  display: grid;
  gap: 8px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}
.card {
  display: grid;
  flex: 3 1 400px;
  gap: 16px;
  min-width: 0;
  padding: clamp(16px, 2vw, 24px);
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
aside.card {
  flex: 2 1 280px;
}
.hint {
  color: var(--text-secondary);
  font-size: 13px;
}
.pill {
  padding: 4px 10px;
  border-radius: 13px;
  background: color-mix(in srgb, currentColor 10%, transparent);
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 600;
}
.pill.success {
  color: var(--success);
}
.pill.attention {
  color: var(--primary);
}
.pill.failure {
  color: var(--error);
}

button,
input,
a {
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: transparent;
  color: var(--text-primary);
  font: inherit;
}
button,
a {
  align-content: center;
  font-weight: 600;
  font-size: 14px;
  text-decoration: none;
  cursor: pointer;
}
button:hover {
  border-color: var(--primary);
}
button:active {
  opacity: 0.7;
}
.primary,
[aria-pressed="true"] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}
.code {
  font:
    14px / 1.4 ui-monospace,
    monospace;
}
.buttons,
form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}
.buttons > *,
.switch > * {
  flex-grow: 1;
}
.tags {
  max-height: 168px;
  overflow-y: auto;
}
.tags > * {
  flex-grow: 0;
  outline-offset: -2px;
}
.switch {
  display: flex;
  border-radius: 12px;
  background: var(--background);
}
.switch > * {
  border-color: transparent;
}
label {
  display: grid;
  flex: 1;
  gap: 4px;
  color: var(--text-secondary);
  font-size: 13px;
}
input {
  width: 100%;
  border-color: var(--text-secondary);
}
output {
  flex-basis: 100%;
  color: var(--error);
  font-size: 13px;
}
output:empty,
.tags:empty {
  display: none;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-around;
  gap: 16px 0;
}
figure {
  display: grid;
  justify-items: center;
  align-content: start;
  gap: 8px;
}
figure svg {
  display: block;
  width: 176px;
  height: 176px;
}
.qr-code {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 12px;
}
.link-code {
  width: 20.5ch;
  user-select: all;
}
.door figcaption {
  display: grid;
  justify-items: center;
  gap: 4px;
}
.doorway {
  fill: color-mix(in srgb, var(--primary) 18%, transparent);
  stroke: var(--text-secondary);
  stroke-width: 3;
}
.floor {
  stroke: var(--text-secondary);
  stroke-width: 3;
  stroke-linecap: round;
}
.leaf {
  fill: var(--primary);
  transform-origin: 40px 150px;
}
.keyhole {
  fill: var(--surface);
}
.released .leaf {
  fill: var(--success);
}
.open .leaf {
  transform: scaleX(0.3) skewY(6deg);
}
@media (prefers-reduced-motion: no-preference) {
  .leaf {
    transition:
      transform 0.3s,
      fill 0.3s;
  }
}

.log {
  display: grid;
  gap: 12px;
  padding: 0;
  list-style: none;
}
.log li {
  display: flex;
  justify-content: space-between;
  gap: 8px;
  font-size: 14px;
}
.log .alert strong {
  color: var(--error);
}
.time {
  flex-shrink: 0;
  font-variant-numeric: tabular-nums;
}
