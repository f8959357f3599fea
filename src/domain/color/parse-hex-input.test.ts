import { parseHexInput } from './parse-hex-input';

test.each([
  ['4c8c3a', '#4C8C3A'],
  [' #4C8C3A ', '#4C8C3A'],
  ['#4a3', '#44AA33'],
  ['# 4c 8c 3a', '#4C8C3A'],
  ['＃４Ｃ８Ｃ３Ａ', '#4C8C3A'],
])('reads %j as %s', (text, expectedHex) => {
  expect(parseHexInput(text)).toBe(expectedHex);
});

test.each(['', '#', '4c8c', '#4c8c3a80', 'green', '##4c8c3a'])('rejects %j', (text) => {
  expect(parseHexInput(text)).toBeNull();
});
