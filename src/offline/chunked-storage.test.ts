import AsyncStorage from '@react-native-async-storage/async-storage';
import { readTexts, removeTexts, writeText } from './chunked-storage';

async function listStoredValues() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value!);
}

test('long text is read back whole', async () => {
  const text = 'सुनीता:'.repeat(200_000);

  await writeText('key', text);

  expect((await readTexts('key'))[0] === text).toBe(true);
});

test('no chunk splits a surrogate pair', async () => {
  await writeText('key', `a${'😀'.repeat(200_000)}`);

  const survivesUtf8 = (value: string) => Buffer.from(value).toString() === value;
  expect((await listStoredValues()).map(survivesUtf8)).toEqual([true, true]);
});

test('shorter text replaces longer text', async () => {
  await writeText('key', 'a'.repeat(700_000));

  await writeText('key', 'short');

  expect(await readTexts('key')).toEqual(['short']);
});

test('a removal also removes a write that was still in progress', async () => {
  void writeText('key', 'a'.repeat(700_000));

  await removeTexts((key) => key === 'key');

  expect(await listStoredValues()).toEqual([]);
});
