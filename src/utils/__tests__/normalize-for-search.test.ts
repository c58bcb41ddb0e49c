import { normalizeForSearch } from '../normalize-for-search';

test.each([
  ['púca', 'puca'],
  ['yūrei', 'yurei'],
  ['Ọ̀ṣun', 'osun'],
  ['Południca', 'poludnica'],
  ['Yuki-onna', 'yuki onna'],
  ['O’Carroll', "o'carroll"],
  ['\uFB02ood', 'flood'],
  ['low\r\nwater', ' low  water '],
  ['si\u00ADlence', 'silence'],
])('treats %j and %j as the same text', (text, query) => {
  expect(normalizeForSearch(text)).toBe(normalizeForSearch(query));
});
