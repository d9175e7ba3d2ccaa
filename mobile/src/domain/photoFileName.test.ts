import { buildPhotoFileName } from './photoFileName';

test('the name has the date and time of the given time zone', () => {
  const fileName = buildPhotoFileName(Date.parse('2027-01-08T19:00:05Z'), 'Asia/Kolkata');

  expect(fileName).toBe('Photo-2027-01-09-003005.jpg');
});
