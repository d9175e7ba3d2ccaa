import { decodeResponse } from './httpResponse';

function expectErrorFields(status: number, body: string, expectedFields: object) {
  expect(() => decodeResponse({ status, body })).toThrow(
    expect.objectContaining(expectedFields) as Error,
  );
}

test('an API error keeps its code and field errors', () => {
  const body =
    '{"code":"validation_failed","message":"title is required","fields":{"title":"required"}}';

  expectErrorFields(422, body, {
    code: 'validation_failed',
    details: { fields: { title: 'required' } },
  });
});

test.each([
  [200, 'unexpected'],
  [401, 'unexpected'],
  [404, 'unexpected'],
  [413, 'payload_too_large'],
  [502, 'unavailable'],
])('a proxy’s HTML page with status %i is the error %s', (status, expectedCode) => {
  expectErrorFields(status, '<html>Sign in to Wi-Fi</html>', { code: expectedCode });
});
