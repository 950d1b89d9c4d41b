/** Each custom property has the name and the values of a colour token in the app's theme. */
export const STYLESHEET = `
:root {
  --gradient-start: #4F60FA;
  --gradient-end: #1226D9;
  --on-gradient: #FFFFFF;
  --background: #F5F7FF;
  --surface: #FFFFFF;
  --fill: #EEF1F8;
  --foreground: #0F172A;
  --muted: #586480;
  --primary: #2438F0;
  --on-primary: #FFFFFF;
  --primary-soft: #EBEEFF;
  --illustration-paper: #FFFFFF;
  --illustration-tint: #B9C1FF;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0B0F1E;
    --surface: #161B2E;
    --fill: #20263D;
    --foreground: #F1F4FF;
    --muted: #9BA5C0;
    --primary: #9AA6FF;
    --on-primary: #0B0F1E;
    --primary-soft: #232A55;
    --illustration-paper: #39427A;
    --illustration-tint: #6672C9;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--background);
  color: var(--muted);
  font: 0.9375rem/1.45 'Plus Jakarta Sans', system-ui, sans-serif;
  overflow-wrap: anywhere;
}
svg { flex: none; }
header {
  padding: 28px 0 120px;
  background: linear-gradient(160deg, var(--gradient-start), var(--gradient-end));
}
.brand, main { width: min(100% - 32px, 440px); margin-inline: auto; }
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--on-gradient);
  font-size: 1.375rem;
  font-weight: 700;
}
main {
  margin-top: -96px;
  padding: 8px;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 8px 32px #0B0F1E1F;
}
h1 { color: var(--foreground); font-size: 1.0625rem; font-weight: 600; }
.cover {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 18px;
  background: var(--fill);
  object-fit: cover;
}
.content { display: grid; gap: 4px; padding: 12px 8px 8px; }
.price {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 12px;
  font-size: 0.8125rem;
}
.price strong { color: var(--foreground); font-size: 1.75rem; font-weight: 800; }
.unit { white-space: nowrap; }
.location { display: flex; gap: 4px; }
.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  margin-top: 16px;
  border-radius: 16px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  text-decoration: none;
}
.button:active { opacity: 0.8; }
.button:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
.hint, footer { font-size: 0.8125rem; text-align: center; }
.hint { margin-top: 8px; }
.unavailable { text-align: center; text-wrap: balance; }
.unavailable svg { margin: 16px auto; }
footer { padding: 24px 16px; }
`;
