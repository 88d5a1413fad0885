import { CREDITS } from '@/data/credits';

describe('the credits', () => {
  it.each([
    ['Pictures', 'converted from SVG to WebP'],
    ['Core words', 'Center for Literacy and Disability Studies'],
    ['Spelling', 'Kevin Atkinson'],
    ['Word frequency', 'must retain this notice'],
    ['Word filter: cuss', 'Permission is hereby granted'],
    ['Word filter: Obscenity', 'Permission is hereby granted'],
    ['Word filter: naughty-words', 'Shutterstock'],
  ])('carry the notice for %s', (title, wording) => {
    expect(CREDITS.find((credit) => credit.title === title)?.notice).toContain(wording);
  });
});
