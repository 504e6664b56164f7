import { formatVenue } from '../../src/domain/address.js';
import { APP_URL, getCourseAppUrl, getCoursePageUrl } from '../../src/domain/courseLinks.js';
import { getFormatters } from '../../src/i18n/formatters.js';
import { getI18n } from '../i18n.js';
import { renderHtml, TrustedHtml } from './html.js';
import { FALLBACK_COVER, STYLESHEET } from './pageAssets.js';

export const MAX_LISTED_DATES = 6;

function renderDocument({ language, openGraph, content }) {
  const appName = getI18n(language).t('appName');
  const properties = Object.entries({ type: 'website', site_name: appName, ...openGraph });
  return renderHtml`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${openGraph.title} · ${appName}</title>
${properties.map(([name, value]) => renderHtml`<meta property="og:${name}" content="${value}">`)}
<style>${new TrustedHtml(STYLESHEET)}</style>
</head>
<body><main><header>${appName}</header>${content}</main></body>
</html>`.text;
}

function renderDates({ language, sessions, timeZone }) {
  const { t } = getI18n(language);
  const { formatDate, formatTimeRange } = getFormatters(language);
  if (sessions.length === 0) return renderHtml`<p class="muted">${t('sharing:page.noDates')}</p>`;

  const rows = sessions.slice(0, MAX_LISTED_DATES).map(
    ({ start, end }) => renderHtml`<li>
<span>${formatDate(start, timeZone)}</span>
<span class="muted">${formatTimeRange(start, end, timeZone)}</span>
</li>`,
  );
  const hasMore = sessions.length > MAX_LISTED_DATES;
  return renderHtml`<ul>${rows}</ul>
${hasMore && renderHtml`<p class="muted hint">${t('sharing:page.moreDates')}</p>`}`;
}

export function renderCoursePage({ language, config, course, sessions }) {
  const { t } = getI18n(language);
  const { formatDateTime, formatPrice } = getFormatters(language);
  const { timeZone, priceCents } = course;
  const [photoId] = course.photos;
  const photoUrl = photoId && `${config.functionsUrl}/getPhoto/${photoId}/large`;
  const price = priceCents === 0 ? t('free') : formatPrice(priceCents);
  const venue = formatVenue(course);
  const nextDate = sessions.length > 0 && formatDateTime(sessions[0].start, timeZone);

  return renderDocument({
    language,
    openGraph: {
      title: course.title,
      description: [nextDate, venue, price].filter(Boolean).join(' · '),
      url: getCoursePageUrl(config, course.id),
      ...(photoUrl && { image: photoUrl }),
    },
    content: renderHtml`
${photoUrl ? renderHtml`<img class="cover" src="${photoUrl}" alt="">` : FALLBACK_COVER}
<p class="label">${t(`categories.${course.categoryId}`)}</p>
<h1>${course.title}</h1>
<p class="muted">${venue}</p>
<p class="muted price"><span class="figure">${price}</span> ${priceCents > 0 && t('sharing:page.perPerson')}</p>
<a class="button" href="${getCourseAppUrl(course.id)}">${t('sharing:page.open')}</a>
<p class="muted hint">${t('sharing:page.appHint')}</p>
<h2>${t('sharing:page.dates')}</h2>
${renderDates({ language, sessions, timeZone })}`,
  });
}

/** `reason` is 'cancelled', which names `courseTitle`, or 'unknown'. */
export function renderUnavailablePage({ language, reason, courseTitle }) {
  const { t } = getI18n(language);
  const title = t(`sharing:page.${reason}Title`);
  const description = t(`sharing:page.${reason}Message`, { title: courseTitle });
  return renderDocument({
    language,
    openGraph: { title, description },
    content: renderHtml`${FALLBACK_COVER}
<h1>${title}</h1>
<p class="muted">${description}</p>
<a class="button" href="${APP_URL}">${t('sharing:page.discover')}</a>`,
  });
}
