import {
  APP_URL_PREFIX,
  computeListingCost,
  formatRupees,
  getPhotoUrl,
  getRentUnitLabel,
  type Listing,
} from '@barsati/domain';

import { COVER_ALIAS_PREFIX } from '../../photos/getPhoto';
import type { MediaStore } from '../../services/services';
import { LOCATION_ICON, LOGO, UNAVAILABLE_ILLUSTRATION } from './graphics';
import { STYLESHEET } from './stylesheet';

interface PageMetadata {
  title: string;
  description: string;
  imageUrl?: string;
}

/** The functions URL, relative to `/getListingPage/{listingId}`. */
const RELATIVE_FUNCTIONS_URL = '..';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderDocument({ title, description, imageUrl }: PageMetadata, mainHtml: string): string {
  return `<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="robots" content="noindex">
    <title>${escapeHtml(title)} · Barsati</title>
    <meta name="description" content="${escapeHtml(description)}">
    <meta property="og:site_name" content="Barsati">
    <meta property="og:type" content="website">
    <meta property="og:title" content="${escapeHtml(title)}">
    <meta property="og:description" content="${escapeHtml(description)}">
    ${imageUrl === undefined ? '' : `<meta property="og:image" content="${escapeHtml(imageUrl)}">`}
    <meta name="twitter:card" content="summary_large_image">
    <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO)}">
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <header><p class="brand">${LOGO} Barsati</p></header>
    <main>${mainHtml}</main>
    <footer>Rooms, PGs and flatmates. No brokers.</footer>
  </body>
</html>`;
}

export function renderListingPage(listing: Listing, mediaStore: MediaStore): string {
  const coverKey = `${COVER_ALIAS_PREFIX}${listing.id}`;
  const rent = formatRupees(listing.rent);
  const rentUnit = getRentUnitLabel(listing);
  const location = [...new Set([listing.locality, listing.city])].join(', ');
  const { monthlyExtras } = computeListingCost(listing);

  return renderDocument(
    {
      title: listing.title,
      description: `${rent}${rentUnit} · ${location}`,
      imageUrl: mediaStore.getUrl(coverKey, 'card'),
    },
    `<img class="cover" src="${getPhotoUrl(RELATIVE_FUNCTIONS_URL, coverKey, 'card')}" alt="">
    <div class="content">
      <p class="price">
        <span><strong>${rent}</strong> <span class="unit">${rentUnit}</span></span>
        ${monthlyExtras === 0 ? '' : `<span>+ ${formatRupees(monthlyExtras)} extras</span>`}
      </p>
      <h1>${escapeHtml(listing.title)}</h1>
      <p class="location">${LOCATION_ICON} ${escapeHtml(location)}</p>
      <a class="button" href="${APP_URL_PREFIX}listings/${listing.id}">Open in Barsati</a>
      <p class="hint">See details and chat for free in the app.</p>
    </div>`,
  );
}

export function renderUnavailablePage(): string {
  const title = 'This place is no longer available';
  const description = 'It may have been filled or taken down. Look for another in the app.';

  return renderDocument(
    { title, description },
    `<div class="content unavailable">
      ${UNAVAILABLE_ILLUSTRATION}
      <h1>${title}</h1>
      <p>${description}</p>
      <a class="button" href="${APP_URL_PREFIX}">Find other places</a>
    </div>`,
  );
}
