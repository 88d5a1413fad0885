import { looksNonEnglish } from '@/rules/words/non-english';

it.each([
  '¿Dónde está mamá?',
  'Ich möchte spielen',
  'Quiero agua',
  'Je veux jouer',
  'mamá',
  'Chcę pić',
  'Tôi muốn chơi',
  'Привет',
  '你好',
  'ありがとう',
  '안녕',
  'مرحبا',
  'שלום',
  'नमस्ते',
])('"%s" looks like another language', (text) => {
  expect(looksNonEnglish(text)).toBe(true);
});

it.each([
  '',
  '“I don’t know…” — 5 × 3',
  '❤️ 🎉 1️⃣ ℹ️ 👨‍👩‍👧',
  'café',
  'naïve',
  'jalapeños',
  'piñata',
  'José',
  'I played with José and Zoë',
  'Los Angeles',
  'We said hola to the dog',
])('"%s" passes as English', (text) => {
  expect(looksNonEnglish(text)).toBe(false);
});
