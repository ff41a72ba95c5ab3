import { cleanCode, CODE_ALPHABET } from './code';

test('the alphabet holds no two characters that look alike', () => {
  for (const alike of ['0OQD', '1IL', '2Z', '5S', '6G', '8B', 'UV']) {
    const used = [...alike].filter(letter => CODE_ALPHABET.includes(letter));
    expect(used.length).toBeLessThan(2);
  }
});

test.each([
  'K7MP3XWA',
  'k7mp3xwa',
  ' k7mp-3XWA\n',
  'K7 MP 3X WA',
  'K7MP–3XWA',
  'Listemi Denk ile takip edin. Kod: K7MP 3XWA',
  'HAKAN DEMET\nhttps://denk.example/app/code#K7MP3XWA',
])('%j is the code K7MP3XWA', typed => {
  expect(cleanCode(typed)).toBe('K7MP3XWA');
});

test('a half-typed or mistyped code stays as it is', () => {
  expect(cleanCode('k7m')).toBe('K7M');
  expect(cleanCode('o0ıİç')).toBe('O0IIC');
  expect(cleanCode('K7MP3XWAA')).toBe('K7MP3XWAA');
});
