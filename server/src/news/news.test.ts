import { addDays } from '@bluewren/contract/dates';
import { beforeEach, expect, test } from 'vitest';
import { createSampleNews } from '../../../dev/agency/news/sampleNews';
import { startSuiteBackend } from '../../../test/support/suiteBackend';

const backend = await startSuiteBackend();
const { api } = await backend.registerFamily('empty');

beforeEach(async () => {
  await backend.server.database.deleteFrom('news_copy').execute();
});

function createArticle(index: number) {
  const publishedAt = `${addDays('2026-01-01', index)}T00:00:00.000Z`;
  return { id: `article-${index}`, title: 'Title', body: 'Text', publishedAt, link: null };
}

function publishNews(items: unknown) {
  return backend.agencyApi.put('/control/news', { items });
}

async function createCopy() {
  await publishNews([createArticle(1)]);
  await api.get('/news');
}

test('accepts every sample article', async () => {
  const articles = createSampleNews('2027-01-08');
  await publishNews(articles);

  expect((await api.get('/news')).body.items).toEqual(articles);
});

test('lists the newest 30 articles, newest first', async () => {
  const articles = Array.from({ length: 32 }, (_, index) => createArticle(index));
  await publishNews(articles);

  expect((await api.get('/news')).body.items).toEqual(articles.slice(2).reverse());
});

test('omits and counts a malformed article', async () => {
  await publishNews([createArticle(1), { ...createArticle(2), body: 'a\u0000' }]);

  expect((await api.get('/news')).body).toMatchObject({
    items: [createArticle(1)],
    skippedCount: 1,
  });
});

test.each([
  [4, 1],
  [6, 2],
])('serves a copy for 5 minutes: after %i, article %i', async (minutes, expectedIndex) => {
  await createCopy();
  await publishNews([createArticle(2)]);

  backend.setClockOffset(minutes * 60_000);

  expect((await api.get('/news')).body.items).toEqual([createArticle(expectedIndex)]);
});

test('serves the copy as stale when a refresh fails', async () => {
  await createCopy();
  await publishNews('malformed');

  const { body, headers } = await api.get('/news?refresh=true');

  expect(body.items).toEqual([createArticle(1)]);
  expect(headers.get('x-stale')).toBe('true');
});

test('responds with an error, not an empty list, when the first fetch fails', async () => {
  await publishNews('malformed');

  expect((await api.get('/news')).status).toBe(502);
});
