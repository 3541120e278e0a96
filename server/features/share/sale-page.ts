import { salePagePath } from '#domain/api/share';
import escapeHtml from 'escape-html';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { WEB_APP_FOLDER } from '../../platform/package-files';
import type { SharedSale } from './shared-sale';

/** The browser build, with tags for the link previews that run no script. */
export async function writeSalePage(
  sale: SharedSale | undefined,
  origin: string,
): Promise<string> {
  const page = await readFile(join(WEB_APP_FOLDER, 'index.html'), 'utf8');
  // A function, or `$&` in a title would be read as a replacement pattern.
  return sale
    ? page.replace(/<title>.*<\/title>/, () => writeTags(sale, origin))
    : page;
}

function writeTags(sale: SharedSale, origin: string): string {
  const properties = {
    type: 'website',
    site_name: 'Yard Sale',
    url: origin + salePagePath(sale.id),
    title: sale.title,
    description: summarise(sale),
    image: origin + sale.cover.url,
  };
  return [
    `<title>${escapeHtml(sale.title)}</title>`,
    '<meta name="twitter:card" content="summary_large_image" />',
    ...Object.entries(properties).map(
      ([name, content]) =>
        `<meta property="og:${name}" content="${escapeHtml(content)}" />`,
    ),
  ].join('\n');
}

/** Never the street: other sites keep a preview after the blur goes back on. */
function summarise({ status, dates, timeZone, town }: SharedSale): string {
  const calendar = new Intl.DateTimeFormat('en-US', {
    timeZone,
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  const hours = dates.map(({ start, end }) =>
    calendar.formatRange(new Date(start), new Date(end)),
  );
  return [
    town ? `Yard sale in ${town}` : 'Yard sale',
    ...(status === 'ended' ? ['Ended'] : hours),
  ].join(' · ');
}
