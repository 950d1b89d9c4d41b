export const LOGO = `<svg xmlns="http://www.w3.org/2000/svg" width="40" height="40" viewBox="0 0 48 48" aria-hidden="true">
  <rect width="48" height="48" rx="14" fill="#FFFFFF"/>
  <circle cx="35" cy="14" r="4.5" fill="#FFB938"/>
  <path d="M10 38V19a3 3 0 0 1 3-3h12a3 3 0 0 1 3 3v9h7a3 3 0 0 1 3 3v7H23V28a4 4 0 0 0-8 0v10z" fill="#2438F0"/>
</svg>`;

export const LOCATION_ICON = `<svg width="16" height="22" viewBox="0 0 16 16" fill="none" stroke="currentColor" stroke-width="1.2" aria-hidden="true">
  <path d="M8 14.5C5 10.8 3.5 8.2 3.5 6a4.5 4.5 0 0 1 9 0c0 2.2-1.5 4.8-4.5 8.5z" stroke-linejoin="round"/>
  <circle cx="8" cy="6" r="1.6"/>
</svg>`;

export const UNAVAILABLE_ILLUSTRATION = `<svg width="160" height="160" viewBox="0 0 160 160" aria-hidden="true">
  <circle cx="80" cy="80" r="80" fill="var(--primary-soft)"/>
  <circle cx="125" cy="39" r="13" fill="#FFD27A"/>
  <rect x="30" y="48" width="76" height="73" rx="6" fill="var(--illustration-paper)"/>
  <rect x="23" y="42" width="90" height="11" rx="5.5" fill="var(--primary)"/>
  <path d="M42 121V90a11 11 0 0 1 22 0v31z" fill="var(--illustration-tint)"/>
  <circle cx="108" cy="98" r="23" fill="var(--illustration-paper)" stroke="var(--primary)" stroke-width="7"/>
  <path d="m126 116 16 16" stroke="var(--primary)" stroke-width="9" stroke-linecap="round"/>
</svg>`;
