import { requireHttpsUrl } from './url';

test.each([undefined, 'http://api.example.com'])('the release app refuses the API address %s', (url) => {
  expect(() => requireHttpsUrl(url)).toThrow('must be an https:// address');
});
