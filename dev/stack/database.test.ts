import { buildDatabaseUrl } from './database';

afterEach(() => jest.restoreAllMocks());

test.each([
  [undefined, 'postgresql:///other'],
  ['postgresql://localhost', 'postgresql://localhost/other'],
  [' postgresql://me:p%2Fw@db:5433/app ', 'postgresql://me:p%2Fw@db:5433/other'],
  ['postgresql:///app?host=/run/postgresql', 'postgresql:///other?host=/run/postgresql'],
])('DATABASE_URL=%s names another database as %s', (databaseUrl, expectedUrl) => {
  jest.replaceProperty(process, 'env', { DATABASE_URL: databaseUrl });
  expect(buildDatabaseUrl('other')).toBe(expectedUrl);
});
